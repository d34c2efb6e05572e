import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { KindBadge } from '@/components/KindBadge';
import { Text } from '@/components/Text';
import type { OwnedItem } from '@/services/generated/schema';
import { selectHasUnsavedChanges } from '@/store/boardEditsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectKnownPhrase } from '@/store/selectKnownPhrase';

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
  const phrase = useAppSelector((state) => selectKnownPhrase(state, item.id));
  const hasUnsavedChanges = useAppSelector((state) => selectHasUnsavedChanges(state, item.id));
  const { id, kind, title, listing } = item;

  if (item.status === 'removed')
    return <RemovedItemCard item={item} onShowActions={onShowActions} />;

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(kind === 'board' ? `/items/${id}/edit` : `/items/${id}`)}
        className="gap-2.5 p-4 active:opacity-70"
      >
        <Text variant="bodyStrong" className="pr-9">
          {title}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <KindBadge kind={kind} />
          {listing && (
            <Badge
              {...LISTING_APPEARANCE[listing.state]}
              label={t(`myItems.listingState.${listing.state}`)}
            />
          )}
          <Badge icon="key" label={phrase ?? t('myItems.phraseHint', { hint: item.phraseHint })} />
          {hasUnsavedChanges && (
            <Badge icon="cloud-off" color="warning" label={t('myItems.unsavedChanges')} />
          )}
        </View>
        {listing?.state === 'rejected' && listing.note ? (
          <View className="rounded-2xl bg-control px-3 py-2">
            <Text variant="detail">{t('myItems.rejectionNote', { note: listing.note })}</Text>
          </View>
        ) : null}
        <LifetimeBar item={item} />
      </Pressable>
      <IconButton
        icon="more-horiz"
        color="muted"
        label={t('myItems.actionsLabel', { title })}
        onPress={() => onShowActions(item)}
        className="absolute right-1.5 top-1.5"
      />
    </Card>
  );
}
