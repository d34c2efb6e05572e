import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppDispatch } from '@/store/hooks';
import { ownPhraseLearned } from '@/store/itemActions';
import { normalizePhrase } from '@/utils/phrase';
import { RequestError } from '@/utils/requestError';

import { useApiClient } from './ApiClientContext';
import { lookUpItem } from './items';

/** Stores the phrase if it opens the user's own item `itemId`, and fails with `not_found` if not. */
export function useVerifyPhraseMutation(itemId: string): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const dispatch = useAppDispatch();

  return useMutation({
    mutationFn: async (typedPhrase) => {
      const phrase = normalizePhrase(typedPhrase);
      const item = await lookUpItem(api, phrase);
      if (item.id !== itemId) throw new RequestError('not_found');
      dispatch(ownPhraseLearned({ item, phrase }));
    },
    // The mutation cache would otherwise hold the phrase.
    gcTime: 0,
  });
}
