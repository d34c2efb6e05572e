import { App } from '@/App';
import type { Dependencies } from '@/platform/dependencies';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { isDesktopWindow, PhoneFrame } from './browser/PhoneFrame';

// Imported on demand, because each set of dependencies loads on its own platform only.
async function loadDependencies(): Promise<Dependencies> {
  if (Platform.OS === 'web') {
    const { createBrowserDependencies } = await import('./browser/createBrowserDependencies');
    return createBrowserDependencies();
  }
  const { createPhoneDependencies } = await import('./createPhoneDependencies');
  return createPhoneDependencies();
}

const dependenciesPromise = loadDependencies();

export function DevelopmentApp(): ReactElement {
  if (Platform.OS === 'web' && isDesktopWindow()) return <PhoneFrame />;
  return <App dependencies={use(dependenciesPromise)} />;
}
