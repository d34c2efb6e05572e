import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Evaluates `getValue` every second, and re-renders the caller only when the result changes. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: () => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, getValue);
}
