import { addListener } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';

import type { Dependencies } from '@/platform/dependencies';
import { selectUser } from '@/store/accountSlice';
import type { AppStore } from '@/store/createStore';
import { sessionEnded, sessionStarted } from '@/store/sessionSlice';
import { getServerTime } from '@/utils/serverClock';

/** Signs in from the stored token and profile, without a request, so that it works offline. */
export async function restoreSession(
  store: AppStore,
  { tokenStorage }: Dependencies,
): Promise<void> {
  const user = selectUser(store.getState());
  // The iOS keychain outlives an uninstall, so a token without a stored profile is not used.
  if (!user) return;

  const token = await tokenStorage.getToken();
  if (token && isTokenCurrent(token, user.id)) {
    store.dispatch(sessionStarted({ token, user }));
  } else {
    store.dispatch(sessionEnded({ userId: user.id, reason: 'expired' }));
  }
}

function isTokenCurrent(token: string, userId: string): boolean {
  const { sub, exp = 0 } = jwtDecode(token);
  return sub === userId && exp * 1000 > getServerTime();
}

/** Keeps the keychain and the query cache in step with the session. */
export function observeSession(
  store: AppStore,
  queryClient: QueryClient,
  { tokenStorage, reportError }: Dependencies,
): void {
  store.dispatch(
    addListener({
      actionCreator: sessionStarted,
      effect: ({ payload }) => {
        // Votes and access depend on the account.
        void queryClient.invalidateQueries();
        return tokenStorage.setToken(payload.token).catch(reportError);
      },
    }),
  );
  store.dispatch(
    addListener({
      actionCreator: sessionEnded,
      effect: () => {
        void queryClient.resetQueries();
        return tokenStorage.deleteToken().catch(reportError);
      },
    }),
  );
}
