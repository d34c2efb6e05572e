import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Item } from '@/services/generated/schema';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { itemVersionSeen, selectRecentPhrase } from '@/store/recentPhrasesSlice';

/**
 * Whether the Board has changed since the previous visit or during this one. It stays true for
 * the whole visit, so no refresh can clear it unseen. `onUpdate` runs once for each new version,
 * as soon as `isOnScreen`.
 */
export function useIsUpdated(
  { id: itemId, version }: Item,
  isOnScreen: boolean,
  onUpdate: () => void,
): boolean {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [initialVersion] = useState(
    () => selectRecentPhrase(store.getState(), itemId)?.seenVersion ?? version,
  );
  const seenVersionRef = useRef(initialVersion);
  const notifyUpdate = useEffectEvent(onUpdate);

  useEffect(() => {
    if (!isOnScreen || version <= seenVersionRef.current) return;
    seenVersionRef.current = version;
    dispatch(itemVersionSeen({ itemId, version }));
    notifyUpdate();
  }, [isOnScreen, itemId, version, dispatch]);

  return version > initialVersion;
}
