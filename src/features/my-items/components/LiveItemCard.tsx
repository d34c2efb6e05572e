import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { KindBadge } from '@/components/KindBadge';
import { Text } from '@/components/Text';
import type { OwnedItem } from '@/services/generated/schema';

import { ItemCard } from './ItemCard';
import { LifetimeBar } from './LifetimeBar';

const LISTING_APPEARANCE = {
  pending: { icon: 'hourglass-top', color: 'warning' },
  approved: { icon: 'check-circle', color: 'success' },
  rejected: { icon: 'block', color: 'danger' },
} as const;

interface LiveItemCardProps {
  item: OwnedItem;
  onShowActions: (item: OwnedItem) => void;
}

function RemovedItemCard({ item, onShowActions }: LiveItemCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <View accessible className="gap-2.5 p-4">
        <Text variant="bodyStrong" color="muted" className="pr-9">
          {item.title}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <KindBadge kind={item.kind} />
          <Badge icon="gavel" color="danger" label={t('myItems.removed')} />
        </View>
        <InlineMessage message={t('myItems.removedMessage')} />
      </View>
      <IconButton
        icon="delete-outline"
        color="muted"
        label={t('myItems.deleteLabel', { title: item.title })}
        onPress={() => onShowActions(item)}
        className="absolute right-1.5 top-1.5"
      />
    </Card>
  );
}

export function LiveItemCard({ item, onShowActions }: LiveItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, listing } = item;

  if (item.status === 'removed') {
    return <RemovedItemCard item={item} onShowActions={onShowActions} />;
  }

  return (
    <ItemCard
      item={item}
      statusBadge={
        listing && (
          <Badge
            {...LISTING_APPEARANCE[listing.state]}
            label={t(`myItems.listingState.${listing.state}`)}
          />
        )
      }
      action={{
        icon: 'more-horiz',
        label: t('myItems.actionsLabel', { title }),
        onPress: () => onShowActions(item),
      }}
    >
      {listing?.state === 'rejected' && listing.note ? (
        <View className="rounded-2xl bg-control px-3 py-2">
          <Text variant="detail">{t('myItems.rejectionNote', { note: listing.note })}</Text>
        </View>
      ) : null}
      <LifetimeBar item={item} />
    </ItemCard>
  );
}
