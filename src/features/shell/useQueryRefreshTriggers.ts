import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Makes queries refetch when the app returns to the foreground or the connection returns. */
export function useQueryRefreshTriggers(): void {
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
      addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected === true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
