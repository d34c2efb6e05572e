import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppDispatch, useCurrentUser } from '@/store/hooks';
import { sessionEnded, sessionStarted } from '@/store/sessionSlice';

import type { ApiClient } from './apiClient';
import { useApiClient } from './ApiClientContext';
import {
  changePassword,
  checkVerificationCode,
  logIn,
  logInWithGoogle,
  logOut,
  resetPassword,
  sendPasswordResetCode,
  sendVerificationCode,
  signUp,
} from './auth';
import type {
  ChangePasswordRequest,
  GoogleLogInRequest,
  LogInRequest,
  ResetPasswordRequest,
  Session,
  SignUpRequest,
  SignUpResponse,
  User,
} from './generated/schema';
import { getMe } from './me';
import { useProfileMutation } from './useMe';

function useSessionMutation<Response extends Session, Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Response>,
): UseMutationResult<Response, Error, Variables> {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const previousUser = useCurrentUser();

  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: ({ token, user }) => {
      // A password reset can switch accounts, and the new one must not see the old one's cache.
      if (previousUser && previousUser.id !== user.id) {
        dispatch(sessionEnded({ userId: previousUser.id, reason: 'expired' }));
      }
      dispatch(sessionStarted({ token, user }));
    },
    // The variables hold a password, which must not stay in the cache after the screen closes.
    gcTime: 0,
  });
}

export function useSignUpMutation(): UseMutationResult<SignUpResponse, Error, SignUpRequest> {
  return useSessionMutation(signUp);
}

export function useLogInMutation(): UseMutationResult<Session, Error, LogInRequest> {
  return useSessionMutation(logIn);
}

export function useGoogleLogInMutation(): UseMutationResult<Session, Error, GoogleLogInRequest> {
  return useSessionMutation(logInWithGoogle);
}

export function useResetPasswordMutation(): UseMutationResult<
  Session,
  Error,
  ResetPasswordRequest
> {
  return useSessionMutation(resetPassword);
}

export function useChangePasswordMutation(): UseMutationResult<void, Error, ChangePasswordRequest> {
  const api = useApiClient();
  return useMutation({ mutationFn: (request) => changePassword(api, request), gcTime: 0 });
}

/** Takes the account's email. */
export function useSendResetCodeMutation(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useMutation({ mutationFn: (email) => sendPasswordResetCode(api, email) });
}

export function useSendVerificationCodeMutation(): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  return useMutation({ mutationFn: () => sendVerificationCode(api) });
}

/** Takes the code. An empty code checks whether the account was verified on another phone. */
export function useVerifyEmailMutation(): UseMutationResult<User, Error, string> {
  return useProfileMutation((api, code) => (code ? checkVerificationCode(api, code) : getMe(api)));
}

/** Returns a function that signs out at once, whether or not the server can be reached. */
export function useSignOut(): (userId: string) => void {
  const api = useApiClient();
  const dispatch = useAppDispatch();

  return (userId) => {
    // A failure needs no handling: the only copy of the token is deleted with the session.
    logOut(api).catch(() => {});
    dispatch(sessionEnded({ userId, reason: 'signed_out' }));
  };
}
