import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/services/generated/schema';
import { playErrorHaptic } from '@/utils/haptics';

import { ConfirmSheet } from './ConfirmSheet';
import { useToast } from './Toast';

interface DeleteItemSheetProps {
  item: Pick<Item, 'id' | 'kind' | 'title'>;
  deletion: UseMutationResult<void, Error, string>;
  /** Replaces the default explanation. */
  message?: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteItemSheet({
  item,
  deletion,
  message,
  onClose,
  onDeleted,
}: DeleteItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();

  function handleSuccess(): void {
    showSuccess(t(`myItems.delete.success.${item.kind}`));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t(`myItems.delete.title.${item.kind}`)}
      message={message ?? t('myItems.delete.message', { title: item.title })}
      confirmLabel={t('myItems.delete.confirm')}
      isPending={deletion.isPending}
      error={deletion.error}
      // The deletion can unmount this sheet, after which the callbacks of `mutate` would not run.
      onConfirm={() => void deletion.mutateAsync(item.id).then(handleSuccess, playErrorHaptic)}
      onClose={onClose}
    />
  );
}
