import { createDeviceDependencies } from '@/platform/createDeviceDependencies';
import type { Dependencies } from '@/platform/dependencies';
import Constants from 'expo-constants';

import { createDevelopmentConfig } from './developmentConfig';

export function createPhoneDependencies(): Dependencies {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return createDeviceDependencies(createDevelopmentConfig(hostname));
}
