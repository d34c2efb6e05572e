import type { QueryClient } from '@tanstack/react-query';

import type { Dependencies } from '@/platform/dependencies';
import { createApiClient, type ApiClient } from '@/services/apiClient';
import { createQueryClient } from '@/services/createQueryClient';
import { observeSession, restoreSession } from '@/services/session';
import { createStore, type AppStore } from '@/store/createStore';

export interface AppRuntime {
  store: AppStore;
  api: ApiClient;
  queryClient: QueryClient;
}

/** Loads the stored state and session, and builds the objects that live as long as the app. */
export async function createAppRuntime(dependencies: Dependencies): Promise<AppRuntime> {
  const store = await createStore(dependencies.reportError);
  const queryClient = createQueryClient();
  observeSession(store, queryClient, dependencies);
  await restoreSession(store, dependencies);

  return { store, queryClient, api: createApiClient(dependencies, store) };
}
