import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/tokens';

/** The height that the floating tab bar covers, or null outside the tabs. */
export const TabBarInsetContext = createContext<number | null>(null);

/** Padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  const bottomInset = use(TabBarInsetContext) ?? bottom;

  return { paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset + SCREEN_PADDING };
}
