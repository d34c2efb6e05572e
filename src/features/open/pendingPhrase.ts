import { useEffect } from 'react';

// Module state, because a link arrives before React has mounted, and because a route parameter
// would leave the phrase in the navigation state.
let pendingPhrase: string | null = null;
let notifyListener: (() => void) | null = null;

/** Hands a phrase from a link or a QR code to the Open screen. */
export function submitPendingPhrase(phrase: string): void {
  pendingPhrase = phrase;
  notifyListener?.();
}

/** Calls `onPhrase` once for each submitted phrase, including one submitted before mounting. */
export function usePendingPhrase(onPhrase: (phrase: string) => void): void {
  useEffect(() => {
    function consumePhrase(): void {
      const phrase = pendingPhrase;
      pendingPhrase = null;
      if (phrase !== null) onPhrase(phrase);
    }

    notifyListener = consumePhrase;
    consumePhrase();
    return () => {
      if (notifyListener === consumePhrase) notifyListener = null;
    };
  }, [onPhrase]);
}
