import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useLanguage } from '@/i18n/useLanguage';
import { isTokenPastExpiry } from '@/services/session';
import { useProfileSyncQuery } from '@/services/useMe';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectHasSessionExpired, selectToken, sessionExpiryHandled } from '@/store/sessionSlice';
import { hasErrorCode } from '@/utils/requestError';
import { useClockValue } from '@/utils/useClockValue';

/** The screens that are of no use without an account. */
const ACCOUNT_PATH_PATTERN =
  /^\/(create|draft\/.+|my-items|items\/[^/]+\/edit|admin|verify|settings\/(password|delete-account))$/;

function useProfileRefresh(): void {
  const { refetch } = useProfileSyncQuery(useLanguage());
  const token = useAppSelector(selectToken);
  const isPastExpiry = useClockValue(() => token !== null && isTokenPastExpiry(token));

  useEffect(() => {
    // The server's 401 ends the session, so a wrong phone clock cannot.
    if (isPastExpiry) void refetch({ cancelRefetch: false });
  }, [isPastExpiry, refetch]);
}

/** Someone who only opens or browses is left alone until they do something that needs an account. */
function useSignInAfterExpiry(): void {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const hasExpired = useAppSelector(selectHasSessionExpired);
  const isAccountScreen = ACCOUNT_PATH_PATTERN.test(usePathname());

  const navigateToSignIn = useCallback(() => {
    if (!selectHasSessionExpired(store.getState())) return;
    store.dispatch(sessionExpiryHandled());
    // A sheet is drawn above the navigator, and would cover Sign in.
    dismissSheets();
    router.push({ pathname: '/sign-in', params: { reason: 'expired' } });
  }, [store, dismissSheets]);

  useEffect(() => {
    if (hasExpired && isAccountScreen) navigateToSignIn();
  }, [hasExpired, isAccountScreen, navigateToSignIn]);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.mutation.meta?.isBackground) return;
        if (event.action.type === 'error' && hasErrorCode(event.action.error, 'unauthorized')) {
          navigateToSignIn();
        }
      }),
    [queryClient, navigateToSignIn],
  );
}

/** Keeps the stored profile current, and leads to Sign in once the session has expired. */
export function SessionWatcher(): null {
  useProfileRefresh();
  useSignInAfterExpiry();
  return null;
}
