import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useIsForeground } from './useIsForeground';

/** Asks for the camera on mounting, and checks again on returning from the system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: true });
  const isForeground = useIsForeground();
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isForeground && isDenied) void refreshPermission();
  }, [isForeground, isDenied, refreshPermission]);

  if (!permission) return 'pending';
  return isDenied ? 'denied' : 'granted';
}
