import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';
import { useToast } from './Toast';

/** Starts an email to the operator, or copies the address on a phone without a mail app. */
export function ContactRow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();

  async function composeEmail(): Promise<void> {
    try {
      await Linking.openURL(`mailto:${email}`);
    } catch {
      await Clipboard.setStringAsync(email);
      toast.showSuccess(t('legal.addressCopied'));
    }
  }

  return (
    <ListRow
      icon="mail-outline"
      title={t('legal.contact')}
      subtitle={email}
      onPress={composeEmail}
    />
  );
}
