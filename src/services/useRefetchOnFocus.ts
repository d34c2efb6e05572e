import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Refetches when the screen regains focus. The first focus is covered by the query's own fetch. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const hasBeenFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocusedRef.current) refetch();
      hasBeenFocusedRef.current = true;
    }, [refetch]),
  );
}
