import { addListener, removeListener, type PayloadAction } from '@reduxjs/toolkit';
import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';

import { useDependencies } from '@/platform/DependenciesContext';
import { evictItem, listCachedItems } from '@/services/itemCache';
import { queryKeys } from '@/services/queryKeys';
import { useItemQuery } from '@/services/useItems';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { itemBecameUnavailable, itemDeleted } from '@/store/itemActions';
import { selectRecentPhrases, type RecentPhrase } from '@/store/recentPhrasesSlice';
import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

const SWEEP_INTERVAL_MS = 1000;

/** Asks the server, since a Board can have been extended. A 404 drops the entry. */
function ExpiredEntryCheck({ itemId, kind }: RecentPhrase): null {
  const dispatch = useAppDispatch();
  const { isError } = useItemQuery(itemId);

  useEffect(() => {
    // A Post is never extended, so its expiry is enough when the server cannot be reached.
    if (isError && kind === 'post') dispatch(itemBecameUnavailable(itemId));
  }, [isError, kind, itemId, dispatch]);

  return null;
}

function useEvictUnavailableItems(): void {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function clearItem({ payload: itemId }: PayloadAction<string>): void {
      evictItem(queryClient, itemId);
      void Image.clearMemoryCache();
    }

    const listeners = [itemBecameUnavailable, itemDeleted].map((actionCreator) => ({
      actionCreator,
      effect: clearItem,
    }));
    listeners.forEach((listener) => dispatch(addListener(listener)));
    return () => listeners.forEach((listener) => dispatch(removeListener(listener)));
  }, [queryClient, dispatch]);
}

function useSweepExpiredItems(): void {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function sweepExpiredItems(): void {
      for (const { id, kind, expiresAt } of listCachedItems(queryClient)) {
        if (getRemainingMs(expiresAt) > 0) continue;
        if (kind === 'post') {
          dispatch(itemBecameUnavailable(id));
        } else {
          // The content goes now, and returns if the server says that the Board was extended.
          void queryClient.resetQueries({ queryKey: queryKeys.item(id) });
          queryClient.removeQueries({ queryKey: queryKeys.comments(id) });
          void Image.clearMemoryCache();
        }
      }
    }

    const timer = setInterval(sweepExpiredItems, SWEEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, dispatch]);
}

/** Leaves no copy on the phone of an item that has expired or been deleted or removed. */
export function ItemCleanup(): ReactElement[] {
  const { pdfViewer, reportError } = useDependencies();
  const entries = useAppSelector(selectRecentPhrases);
  const listExpiredEntries = (): RecentPhrase[] =>
    entries.filter(({ expiresAt }) => getRemainingMs(expiresAt) === 0);
  useClockValue(() => listExpiredEntries().length);
  useEvictUnavailableItems();
  useSweepExpiredItems();

  // Downloads are left over when the system ends the app while a PDF is open.
  useEffect(() => void pdfViewer.deleteAllPdfs().catch(reportError), [pdfViewer, reportError]);

  return listExpiredEntries().map((entry) => <ExpiredEntryCheck key={entry.itemId} {...entry} />);
}
