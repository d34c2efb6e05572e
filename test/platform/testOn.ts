import { Platform } from 'react-native';

/** Declares a test in one platform's Jest project only. */
export function testOn(platform: 'ios' | 'android', title: string, run: () => unknown) {
  if (Platform.OS === platform) test(title, run);
}
