import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/components/Toast';
import type { OwnedItem } from '@/services/generated/schema';
import { useWithdrawListingMutation } from '@/services/useOwnedItems';

interface WithdrawListingSheetProps {
  item: OwnedItem;
  onClose: () => void;
}

export function WithdrawListingSheet({ item, onClose }: WithdrawListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { mutate: withdrawListing, isPending, error } = useWithdrawListingMutation();

  function handleSuccess(): void {
    showSuccess(t('myItems.withdraw.success'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('myItems.withdraw.title')}
      message={t('myItems.withdraw.message', { title: item.title })}
      confirmLabel={t('myItems.withdraw.confirm')}
      isPending={isPending}
      error={error}
      onConfirm={() => withdrawListing(item.id, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
