import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

interface MailboxCardProps {
  email: string;
  note: string;
}

/** Shows the address that a code goes to, so that a typing mistake is noticed. */
export function MailboxCard({ email, note }: MailboxCardProps): ReactElement {
  return (
    <Card>
      <ListRow icon="mail-outline" title={email} subtitle={note} />
    </Card>
  );
}
