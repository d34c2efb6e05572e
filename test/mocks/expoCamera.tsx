import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
};

type Status = keyof typeof PERMISSIONS;

/** Assign to it before rendering. Every test starts with both granted. */
export const permissionStatuses: Record<'camera' | 'microphone', Status> = {
  camera: 'granted',
  microphone: 'granted',
};

let finishRecording = () => {};

export const cameraControls = {
  takePictureAsync: jest.fn(async () => ({
    uri: 'file:///cache/Camera/capture.jpg',
    width: 3024,
    height: 4032,
  })),
  recordAsync: jest.fn(
    () =>
      new Promise((resolve) => {
        finishRecording = () => resolve({ uri: 'file:///cache/Camera/capture.mp4' });
      }),
  ),
  stopRecording: jest.fn(() => finishRecording()),
};

/** Scan a code with `fireEvent(screen.getByTestId('camera-view'), 'barcodeScanned', { data })`. */
export function CameraView({ ref, onCameraReady, ...props }) {
  const [notifyReady] = useState(() => onCameraReady);
  useImperativeHandle(ref, () => cameraControls);
  useEffect(() => void notifyReady?.(), [notifyReady]);
  return <View testID="camera-view" {...props} />;
}

const getCameraPermission = async () => PERMISSIONS[permissionStatuses.camera];
const getMicrophonePermission = async () => PERMISSIONS[permissionStatuses.microphone];

export function useCameraPermissions() {
  return [PERMISSIONS[permissionStatuses.camera], getCameraPermission, getCameraPermission];
}

export function useMicrophonePermissions() {
  const permission = PERMISSIONS[permissionStatuses.microphone];
  return [permission, getMicrophonePermission, getMicrophonePermission];
}

export const Camera = {
  getCameraPermissionsAsync: getCameraPermission,
  requestCameraPermissionsAsync: getCameraPermission,
  getMicrophonePermissionsAsync: getMicrophonePermission,
  requestMicrophonePermissionsAsync: getMicrophonePermission,
};

export const PermissionStatus = {
  GRANTED: 'granted',
  DENIED: 'denied',
  UNDETERMINED: 'undetermined',
};
