import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';

import { useTheme } from '@/components/Theme';

import { CrashBoundary } from './components/CrashBoundary';

export function RootStack(): ReactElement {
  const { colors, scheme } = useTheme();
  const { background } = colors;

  // The navigators and the native root view show at a screen's edges during a transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme, background]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        screenOptions={{ headerShown: false }}
      />
    </ThemeProvider>
  );
}
