import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListingFields, type ListingChoice } from '@/components/ListingFields';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useLanguage } from '@/i18n/useLanguage';
import type { OwnedItem } from '@/services/generated/schema';
import { useRequestListingMutation } from '@/services/useOwnedItems';

interface RequestListingSheetProps {
  item: OwnedItem;
  onClose: () => void;
}

export function RequestListingSheet({ item, onClose }: RequestListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const interfaceLanguage = useLanguage();
  const { mutate: requestListing, isPending, error } = useRequestListingMutation(item.id);
  const [choice, setChoice] = useState<ListingChoice>({
    category: item.listing?.category ?? 'other',
    language: item.listing?.language ?? interfaceLanguage,
  });

  function handleSuccess(): void {
    showSuccess(t('myItems.request.success'));
    onClose();
  }

  return (
    <Sheet title={t('myItems.request.title')} onClose={onClose}>
      <Text variant="row" color="muted">
        {t('myItems.request.message', { title: item.title })}
      </Text>
      <ListingFields value={choice} onChange={setChoice} />
      {error && <RequestErrorBanner error={error} />}
      <Button
        label={t('myItems.request.submit')}
        isLoading={isPending}
        onPress={() => requestListing(choice, { onSuccess: handleSuccess })}
        className="mt-2"
      />
    </Sheet>
  );
}
