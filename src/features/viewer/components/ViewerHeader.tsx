import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Badge } from '@/components/Badge';
import { TimeLeftBadge } from '@/components/TimeLeftBadge';
import { ItemHeader } from '@/features/segments/view/ItemHeader';
import { formatTimeAgo } from '@/i18n/formatTime';
import type { Item } from '@/services/generated/schema';
import { useItemChanges } from '@/services/useItemChanges';
import { useClockValue } from '@/utils/useClockValue';

interface ViewerHeaderProps {
  item: Item;
  isUpdated: boolean;
  /** The live connection is held only while this is true. */
  isOnScreen: boolean;
}

function LiveConnection({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const { isReconnecting } = useItemChanges(item);

  // A Post cannot be out of date, so its connection is not worth a badge.
  if (!isReconnecting || item.kind === 'post') return null;
  return <Badge icon="cloud-off" color="warning" label={t('viewer.reconnecting')} />;
}

function ItemAge({ item }: { item: Item }): string {
  const { t } = useTranslation();
  const isEdited = item.version > 1;
  const timeAgo = useClockValue(() => formatTimeAgo(t, isEdited ? item.updatedAt : item.createdAt));

  return isEdited ? t('viewer.edited', { timeAgo }) : timeAgo;
}

export function ViewerHeader({ item, isUpdated, isOnScreen }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation();

  const badges = (
    <>
      <TimeLeftBadge expiresAt={item.expiresAt} />
      {isUpdated && (
        // The key replays the entrance for each further edit.
        <Animated.View key={item.version} entering={ZoomIn.duration(220)}>
          <Badge icon="autorenew" color="success" label={t('viewer.updated')} />
        </Animated.View>
      )}
      {isOnScreen && <LiveConnection item={item} />}
    </>
  );

  return <ItemHeader {...item} badges={badges} authorDetail={<ItemAge item={item} />} />;
}
