import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarInsetContext } from '@/components/useContentPadding';
import { TAB_BAR_HEIGHT } from '@/constants/tokens';

import { CrashBoundary } from './components/CrashBoundary';
import { TabBar } from './components/TabBar';

const MIN_BOTTOM_OFFSET = 12;

export function TabNavigator(): ReactElement {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);

  return (
    <TabBarInsetContext value={bottomOffset + TAB_BAR_HEIGHT}>
      <Tabs
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} bottomOffset={bottomOffset} />}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </TabBarInsetContext>
  );
}
