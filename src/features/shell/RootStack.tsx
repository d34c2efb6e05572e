import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/components/Theme';

import { CrashBoundary } from './components/CrashBoundary';

export function RootStack(): ReactElement {
  const { colors } = useTheme();

  return (
    <Stack
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
