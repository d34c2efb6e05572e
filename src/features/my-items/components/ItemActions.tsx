import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '@/components/Card';
import { DeleteItemSheet } from '@/components/DeleteItemSheet';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { OwnedItem } from '@/services/generated/schema';
import { useDeleteItemMutation } from '@/services/useItems';

import { RequestListingSheet } from './RequestListingSheet';
import { WithdrawListingSheet } from './WithdrawListingSheet';

interface ItemActionsProps {
  item: OwnedItem;
  onClose: () => void;
}

/** A row's menu, replaced by the sheet of the action that the user picks. */
export function ItemActions({ item, onClose }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<'request' | 'withdraw' | 'delete' | null>(null);
  const deletion = useDeleteItemMutation();
  const isSubmitted = item.listing !== null && item.listing.state !== 'rejected';

  function navigateTo(href: Href): void {
    onClose();
    router.push(href);
  }

  if (item.status === 'removed') {
    const message = t('myItems.delete.removedMessage', { title: item.title });
    return <DeleteItemSheet item={item} deletion={deletion} message={message} onClose={onClose} />;
  }
  if (action === 'request') return <RequestListingSheet item={item} onClose={onClose} />;
  if (action === 'withdraw') return <WithdrawListingSheet item={item} onClose={onClose} />;
  if (action === 'delete') {
    return <DeleteItemSheet item={item} deletion={deletion} onClose={onClose} />;
  }

  return (
    <Sheet title={item.title} onClose={onClose}>
      <DividedCard>
        <ListRow
          icon="ios-share"
          title={t('myItems.shareAgain')}
          onPress={() => navigateTo(`/items/${item.id}/share`)}
        />
        {item.kind === 'board' ? (
          <ListRow
            icon="visibility"
            title={t('boardEditor.view')}
            onPress={() => navigateTo(`/items/${item.id}`)}
          />
        ) : (
          <ListRow
            icon={isSubmitted ? 'explore-off' : 'explore'}
            title={t(isSubmitted ? 'myItems.withdraw.action' : 'myItems.request.action')}
            onPress={() => setAction(isSubmitted ? 'withdraw' : 'request')}
          />
        )}
        <ListRow
          icon="delete-outline"
          color="danger"
          title={t('common.delete')}
          trailing={null}
          onPress={() => setAction('delete')}
        />
      </DividedCard>
    </Sheet>
  );
}
