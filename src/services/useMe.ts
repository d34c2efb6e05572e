import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PickedFile } from '@/platform/dependencies';
import { userUpdated } from '@/store/accountSlice';
import { useAppDispatch, useCurrentUser } from '@/store/hooks';
import { sessionEnded } from '@/store/sessionSlice';

import type { ApiClient } from './apiClient';
import { useApiClient } from './ApiClientContext';
import type { Language, UpdateMeRequest, User } from './generated/schema';
import { deleteAvatar, deleteMe, getMe, updateMe, uploadAvatar } from './me';
import { queryKeys } from './queryKeys';

/**
 * Refreshes the stored profile, and sets the language of the account's mail to `language`. Doing
 * both in one query repeats a language change made offline when the connection returns.
 */
export function useProfileSyncQuery(language: Language): UseQueryResult<User> {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id;

  return useQuery({
    queryKey: [...queryKeys.me, userId, language],
    queryFn: async ({ signal }) => {
      let user = await getMe(api, signal);
      if (user.language !== language) user = await updateMe(api, { language }, signal);
      dispatch(userUpdated(user));
      return user;
    },
    enabled: userId !== undefined,
  });
}

/** A mutation whose response replaces the stored profile. */
export function useProfileMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<User>,
): UseMutationResult<User, Error, Variables> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (user) => {
      // A refresh that started before this change would restore the old profile.
      void queryClient.cancelQueries({ queryKey: queryKeys.me });
      dispatch(userUpdated(user));
      // Items, listings and comments carry their author's name and avatar.
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== queryKeys.me[0],
      });
    },
  });
}

export function useUpdateMeMutation(): UseMutationResult<User, Error, UpdateMeRequest> {
  return useProfileMutation(updateMe);
}

/** Takes the new photo, or null to remove the current one. */
export function useAvatarMutation(): UseMutationResult<User, Error, PickedFile | null> {
  return useProfileMutation((api, file) => (file ? uploadAvatar(api, file) : deleteAvatar(api)));
}

/** Takes the signed-in user. */
export function useDeleteAccountMutation(): UseMutationResult<void, Error, User> {
  const api = useApiClient();
  const dispatch = useAppDispatch();

  return useMutation({
    mutationFn: () => deleteMe(api),
    onSuccess: (_result, user) => {
      dispatch(sessionEnded({ userId: user.id, reason: 'account_deleted' }));
    },
  });
}
