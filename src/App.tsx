import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Dependencies } from '@/platform/dependencies';
import { DependenciesProvider } from '@/platform/DependenciesContext';

// AppProviders hides the splash screen once the fonts and the stored state are loaded.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  return (
    <DependenciesProvider dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesProvider>
  );
}
