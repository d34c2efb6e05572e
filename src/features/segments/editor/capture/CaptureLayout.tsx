import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '@/components/useBottomPadding';

interface CaptureLayoutProps {
  topBar: ReactNode;
  controls: ReactNode;
  /** The picture, which fills the rounded frame. */
  children: ReactNode;
}

export function CaptureLayout({ topBar, controls, children }: CaptureLayoutProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom }}>
      <View className="min-h-[56px] flex-row items-center justify-between px-2">{topBar}</View>
      <View className="flex-1 overflow-hidden rounded-[28px] bg-card">{children}</View>
      <View className="min-h-[112px] justify-center gap-3 px-5 pt-3">{controls}</View>
    </View>
  );
}
