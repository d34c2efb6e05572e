import { useSyncExternalStore } from 'react';

const listeners = new Set<(state: object) => void>();
let networkState = createNetworkState(true);

function createNetworkState(isOnline: boolean) {
  return { type: isOnline ? 'WIFI' : 'NONE', isConnected: isOnline, isInternetReachable: isOnline };
}

/** Changes what expo-network reports. Call it inside `act` once a screen is rendered. */
export function setIsOnline(isOnline: boolean) {
  networkState = createNetworkState(isOnline);
  listeners.forEach((listener) => listener(networkState));
}

export function addNetworkStateListener(listener: (state: object) => void) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

function subscribeToNetworkState(listener: () => void) {
  return addNetworkStateListener(listener).remove;
}

export const getNetworkStateAsync = async () => networkState;
export const useNetworkState = () =>
  useSyncExternalStore(subscribeToNetworkState, () => networkState);
export const NetworkStateType = { NONE: 'NONE', UNKNOWN: 'UNKNOWN', WIFI: 'WIFI' };
