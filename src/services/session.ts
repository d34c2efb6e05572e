import { addListener } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import { jwtDecode, type JwtPayload } from 'jwt-decode';

import type { Dependencies } from '@/platform/dependencies';
import { selectUser } from '@/store/accountSlice';
import type { AppStore } from '@/store/createStore';
import { sessionEnded, sessionStarted, type SessionEnd } from '@/store/sessionSlice';
import { getServerTime } from '@/utils/serverClock';

import { queryKeys } from './queryKeys';

const ACCOUNT_QUERY_KEYS = [
  queryKeys.me,
  queryKeys.ownedItems,
  queryKeys.pendingListings,
  queryKeys.reportGroups,
];

/** Returns no claims for a malformed token. */
function decodeClaims(token: string): JwtPayload {
  try {
    return jwtDecode(token) ?? {};
  } catch {
    return {};
  }
}

export function isTokenPastExpiry(token: string): boolean {
  return (decodeClaims(token).exp ?? 0) * 1000 <= getServerTime();
}

/**
 * Signs in from the stored token and profile, without a request, so that it works offline. The
 * token's expiry is left to the server: before a response, only the phone's clock is known.
 */
export async function restoreSession(
  store: AppStore,
  { tokenStorage, reportError }: Dependencies,
): Promise<void> {
  const user = selectUser(store.getState());
  // The iOS keychain outlives an uninstall, so a token without a stored profile is not used.
  if (!user) return;

  const token = await tokenStorage.getToken().catch(reportError);
  if (token && decodeClaims(token).sub === user.id) {
    store.dispatch(sessionStarted({ token, user }));
  } else {
    store.dispatch(sessionEnded({ userId: user.id, reason: 'expired' }));
  }
}

function clearAccountQueries(queryClient: QueryClient, { reason }: SessionEnd): void {
  if (reason !== 'expired') {
    void queryClient.resetQueries();
    return;
  }
  // An expiry can come while the user reads, so public content stays on screen as it refetches.
  queryClient.removeQueries({ type: 'inactive' });
  for (const queryKey of ACCOUNT_QUERY_KEYS) void queryClient.resetQueries({ queryKey });
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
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
      effect: ({ payload }) => {
        clearAccountQueries(queryClient, payload);
        return tokenStorage.deleteToken().catch(reportError);
      },
    }),
  );
}
