import { clsx } from 'clsx';
import { CameraView, type CameraType } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { Text } from '@/components/Text';
import { LIMITS } from '@/services/generated/constants';
import { formatPlaybackTime } from '@/utils/formatPlaybackTime';
import { useClockValue } from '@/utils/useClockValue';

import { CaptureLayout } from './CaptureLayout';
import { useCapture, type CaptureOptions } from './useCapture';

// At this rate a recording of the maximum duration stays under the upload size limit.
const VIDEO_BITS_PER_SEC = 5_000_000;

function RecordingTimer({ startTime }: { startTime: number }): ReactElement {
  // The automatic screen lock would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const elapsedSec = useClockValue(() => Math.floor((Date.now() - startTime) / 1000));
  const label = [elapsedSec, LIMITS.videoMaxDurationSec].map(formatPlaybackTime).join(' / ');
  return <Badge icon="fiber-manual-record" color="danger" label={label} />;
}

interface ViewfinderProps extends CaptureOptions {
  isMuted: boolean;
  onClose: () => void;
}

export function Viewfinder({ isMuted, onClose, ...options }: ViewfinderProps): ReactElement {
  const { type, recordingStartTime } = options;
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const [facing, setFacing] = useState<CameraType>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { isTakingPhoto, hasFailed, pressShutter } = useCapture(cameraRef, options);
  const isRecording = recordingStartTime !== null;
  const isShutterDisabled = status !== 'ready' || isTakingPhoto;

  const topBar = (
    <>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      {isRecording ? (
        <RecordingTimer startTime={recordingStartTime} />
      ) : (
        <Text role="heading" variant="bodyStrong">
          {t(`segmentEditor.type.${type}`)}
        </Text>
      )}
      <IconButton
        icon={isFlashOn ? 'flash-on' : 'flash-off'}
        label={t(isFlashOn ? 'segmentEditor.camera.flashOff' : 'segmentEditor.camera.flashOn')}
        onPress={() => setIsFlashOn(!isFlashOn)}
      />
    </>
  );

  const controls = (
    <>
      {status === 'unavailable' && (
        <InlineMessage color="danger" message={t('segmentEditor.camera.unavailable')} />
      )}
      {hasFailed && <InlineMessage color="danger" message={t('segmentEditor.camera.failed')} />}
      {type === 'video' && isMuted && (
        <InlineMessage color="warning" icon="mic-off" message={t('segmentEditor.camera.muted')} />
      )}
      <View className="flex-row items-center justify-around">
        <View className="w-11" />
        <Pressable
          role="button"
          aria-label={t(`segmentEditor.camera.shutter.${isRecording ? 'stop' : type}`)}
          disabled={isShutterDisabled}
          onPress={() => void pressShutter()}
          className={clsx(
            'h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-onFill active:opacity-70',
            isShutterDisabled && 'opacity-40',
          )}
        >
          <View
            className={clsx(
              type === 'photo' ? 'bg-onFill' : 'bg-accentFill',
              isRecording ? 'h-8 w-8 rounded-lg' : 'h-[60px] w-[60px] rounded-full',
            )}
          />
        </Pressable>
        <IconButton
          icon="flip-camera-android"
          label={t('segmentEditor.camera.flip')}
          // Switching cameras ends a recording.
          isDisabled={isRecording}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          className="bg-control"
        />
      </View>
    </>
  );

  return (
    <CaptureLayout topBar={topBar} controls={controls}>
      <CameraView
        ref={cameraRef}
        mode={type === 'photo' ? 'picture' : 'video'}
        facing={facing}
        flash={isFlashOn ? 'on' : 'off'}
        enableTorch={type === 'video' && isFlashOn}
        mute={isMuted}
        videoQuality="720p"
        videoBitrate={VIDEO_BITS_PER_SEC}
        onCameraReady={() => setStatus('ready')}
        onMountError={() => setStatus('unavailable')}
        style={StyleSheet.absoluteFill}
      />
    </CaptureLayout>
  );
}
