import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { NavigationBar } from '@/components/NavigationBar';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useRefreshControl } from '@/components/useRefreshControl';
import { SegmentList } from '@/features/segments/view/SegmentList';
import type { Item } from '@/services/generated/schema';
import { useRefetchOnFocus } from '@/services/useRefetchOnFocus';
import { playSelectionHaptic } from '@/utils/haptics';
import { useIsForeground } from '@/utils/useIsForeground';

import { useIsUpdated } from '../useIsUpdated';
import { InteractionBar } from './InteractionBar';
import { ItemActions } from './ItemActions';
import { ViewerHeader } from './ViewerHeader';

// Past this offset the badges have left the screen.
const BADGES_SCROLL_OFFSET = 16;

interface ItemContentProps {
  item: Item;
  refreshError: Error | null;
  onRefresh: () => Promise<unknown>;
}

export function ItemContent({ item, refreshError, onRefresh }: ItemContentProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isFocused = useIsFocused();
  const isOnScreen = useIsForeground() && isFocused;
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshControl = useRefreshControl(onRefresh);
  useRefetchOnFocus(onRefresh);

  const isUpdated = useIsUpdated(item, isOnScreen, () => {
    if (isScrolled) {
      toast.showSuccess(t('viewer.updated'));
    } else {
      playSelectionHaptic();
      AccessibilityInfo.announceForAccessibility(t('viewer.updated'));
    }
  });

  return (
    <Screen>
      <NavigationBar actions={<ItemActions item={item} />} />
      {refreshError && (
        <View className="px-5 pb-3">
          <RequestErrorBanner error={refreshError} onRetry={onRefresh} />
        </View>
      )}
      <View className={clsx('h-px', isScrolled && 'bg-border')} />
      <SegmentList
        itemId={item.id}
        segments={item.segments}
        header={<ViewerHeader item={item} isUpdated={isUpdated} isOnScreen={isOnScreen} />}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > BADGES_SCROLL_OFFSET)
        }
      />
      <InteractionBar item={item} />
    </Screen>
  );
}
