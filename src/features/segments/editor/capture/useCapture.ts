import type { CameraView } from 'expo-camera';
import { useState, type RefObject } from 'react';

import { LIMITS } from '@/services/generated/constants';
import { playSelectionHaptic } from '@/utils/haptics';

export type Capture =
  | { type: 'photo'; photo: { uri: string; width: number; height: number } }
  | { type: 'video'; video: { uri: string; durationSec: number } };
export type CaptureType = Capture['type'];

// The camera stops slightly after a bound is reached, so both leave room under the upload limits.
const MAX_DURATION_SEC = LIMITS.videoMaxDurationSec - 1;
const MAX_FILE_BYTES = Math.floor(LIMITS.videoMaxBytes * 0.97);

export interface CaptureOptions {
  type: CaptureType;
  /** `Date.now()` at the start of the running recording. */
  recordingStartTime: number | null;
  onRecordingChange: (startTime: number | null) => void;
  onCapture: (capture: Capture) => void;
}

interface CaptureControls {
  isTakingPhoto: boolean;
  hasFailed: boolean;
  /** Takes a photo, starts a recording, or stops the running one. */
  pressShutter: () => Promise<void>;
}

export function useCapture(
  cameraRef: RefObject<CameraView | null>,
  { type, recordingStartTime, onRecordingChange, onCapture }: CaptureOptions,
): CaptureControls {
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function takePhoto(camera: CameraView): Promise<Capture> {
    setIsTakingPhoto(true);
    const { uri, width, height } = await camera.takePictureAsync();
    return { type: 'photo', photo: { uri, width, height } };
  }

  async function recordVideo(camera: CameraView): Promise<Capture> {
    const startTime = Date.now();
    onRecordingChange(startTime);
    const recording = await camera.recordAsync({
      maxDuration: MAX_DURATION_SEC,
      maxFileSize: MAX_FILE_BYTES,
      // H.264 plays on every phone, and iOS applies `videoBitrate` only with an explicit codec.
      codec: 'avc1',
    });
    if (!recording?.uri) throw new Error('recordAsync resolved without a uri');
    const durationSec = Math.min(MAX_DURATION_SEC, (Date.now() - startTime) / 1000);
    return { type: 'video', video: { uri: recording.uri, durationSec } };
  }

  async function pressShutter(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    playSelectionHaptic();
    if (recordingStartTime !== null) return camera.stopRecording();

    setHasFailed(false);
    try {
      onCapture(await (type === 'photo' ? takePhoto(camera) : recordVideo(camera)));
    } catch {
      setHasFailed(true);
    } finally {
      setIsTakingPhoto(false);
      onRecordingChange(null);
    }
  }

  return { isTakingPhoto, hasFailed, pressShutter };
}
