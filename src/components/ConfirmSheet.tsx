import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { RequestErrorBanner } from './RequestErrorBanner';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isPending?: boolean;
  /** The failure of the last confirmation. */
  error?: unknown;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isPending,
  error,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="row" color="muted" className="mb-2">
        {message}
      </Text>
      {error ? <RequestErrorBanner error={error} /> : null}
      <Button variant="danger" label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
