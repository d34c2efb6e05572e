import * as SecureStore from 'expo-secure-store';
import { Linking, Share } from 'react-native';

import { createDeviceDependencies } from '@/platform/createDeviceDependencies';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-secure-store', () => {
  const valueByKey = new Map();
  return {
    getItemAsync: async (key) => valueByKey.get(key) ?? null,
    setItemAsync: async (key, value) => void valueByKey.set(key, value),
    deleteItemAsync: async (key) => void valueByKey.delete(key),
  };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: { extra: { apiUrl: 'https://api.example.com', contactEmail: 'hi@example.com' } },
  },
}));

test('reads its configuration from the build', () => {
  expect(createDeviceDependencies().config).toEqual({
    apiUrl: 'https://api.example.com',
    contactEmail: 'hi@example.com',
  });
});

test('reads the token from the secure store key of every release', async () => {
  await SecureStore.setItemAsync('sayso.sessionToken', 'stored-token');

  expect(await createDeviceDependencies().tokenStorage.getToken()).toBe('stored-token');
});

test('returns the token that it stored', async () => {
  const { tokenStorage } = createDeviceDependencies();

  await tokenStorage.setToken('new-token');

  expect(await tokenStorage.getToken()).toBe('new-token');
});

test('has no token after deleting it', async () => {
  const { tokenStorage } = createDeviceDependencies();
  await tokenStorage.setToken('new-token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('shares text as the message of the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createDeviceDependencies().shareText('blue river seven');

  expect(share).toHaveBeenCalledWith({ message: 'blue river seven' });
});

test("opens the app's system settings", async () => {
  await createDeviceDependencies().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
