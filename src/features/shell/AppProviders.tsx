import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ApiUrlContext } from '@/components/ApiUrlContext';
import { SheetProvider } from '@/components/SheetProvider';
import { ToastProvider } from '@/components/Toast';
import { useDependencies } from '@/platform/DependenciesContext';
import { ApiClientContext } from '@/services/ApiClientContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferencesSlice';

import { AppearanceProvider } from './components/AppearanceProvider';
import { createAppRuntime, type AppRuntime } from './createAppRuntime';
import { useAppFonts } from './useAppFonts';
import { useQueryRefreshTriggers } from './useQueryRefreshTriggers';

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const preferences = useAppSelector(selectPreferences);

  return (
    <GestureHandlerRootView testID="app-root">
      <KeyboardProvider>
        <AppearanceProvider preferences={preferences}>
          <ToastProvider>
            <SheetProvider>{children}</SheetProvider>
          </ToastProvider>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Renders `children` once the fonts and the stored state have loaded, behind the splash screen. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const dependencies = useDependencies();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const isReady = useAppFonts() && runtime !== null;
  useQueryRefreshTriggers();

  useEffect(() => {
    void createAppRuntime(dependencies).then(setRuntime);
  }, [dependencies]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <StoreProvider store={runtime.store}>
      <QueryClientProvider client={runtime.queryClient}>
        <ApiClientContext value={runtime.api}>
          <ApiUrlContext value={dependencies.config.apiUrl}>
            <InterfaceProviders>{children}</InterfaceProviders>
          </ApiUrlContext>
        </ApiClientContext>
      </QueryClientProvider>
    </StoreProvider>
  );
}
