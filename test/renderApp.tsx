import timers from 'node:timers';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Dependencies } from '@/platform/dependencies';
import { DependenciesProvider } from '@/platform/DependenciesContext';
import type { User } from '@/services/generated/schema';
import type { RootState } from '@/store/createStore';

import { createFakeDependencies } from './fakes/createFakeDependencies';
import { createFakeServer, FAKE_API_URL, type FakeServer } from './fakeServer/createFakeServer';
import { createSession } from './fakeServer/sessions';

interface RenderAppOptions {
  server?: FakeServer;
  url?: string;
  /** Starts signed in as this user, from `server.insertUser`. */
  user?: User;
  /** Slices to find on the phone at start. */
  storedState?: Partial<RootState>;
  dependencies?: Partial<Dependencies>;
}

// A screen's first render loads its modules, which outlasts the default on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Cached queries keep five-minute timers, which would stop Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearInterval: timers.clearInterval,
});

/**
 * Renders the whole app against the fake server. To restart the app, call `unmount` and render
 * again with the returned `server` and `dependencies`.
 */
export async function renderApp({
  server = createFakeServer(),
  url = '/',
  user,
  storedState = {},
  dependencies: overrides,
}: RenderAppOptions = {}) {
  const dependencies = createFakeDependencies({
    config: { apiUrl: FAKE_API_URL, contactEmail: 'help@sayso.test' },
    httpAdapter: server.httpAdapter,
    uploadFile: server.uploadFile,
    ...overrides,
  });
  if (user) await dependencies.tokenStorage.setToken(createSession(server.state, user).token);
  for (const [name, slice] of Object.entries({
    ...(user && { account: { user } }),
    ...storedState,
  })) {
    await AsyncStorage.setItem(`sayso:${name}`, JSON.stringify(slice));
  }

  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <DependenciesProvider dependencies={dependencies}>{children}</DependenciesProvider>
    ),
  });
  // renderRouter switches to fake timers, under which no request would resolve by itself.
  jest.useRealTimers();
  await waitFor(() => view.getByTestId('app-root'));

  return { ...view, server, dependencies };
}
