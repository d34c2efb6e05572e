import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';

import { CaptureLayout } from './CaptureLayout';
import type { Capture } from './useCapture';

const styles = StyleSheet.create({ picture: { width: '100%', height: '100%' } });

function RecordedVideo({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
  return <VideoView player={player} style={styles.picture} />;
}

interface CaptureReviewProps {
  capture: Capture;
  onUse: () => void;
  onRetake: () => void;
  onClose: () => void;
}

export function CaptureReview({
  capture,
  onUse,
  onRetake,
  onClose,
}: CaptureReviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <CaptureLayout
      topBar={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      controls={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('segmentEditor.camera.retake')}
            onPress={onRetake}
            className="flex-1"
          />
          <Button
            label={t(`segmentEditor.camera.use.${capture.type}`)}
            onPress={onUse}
            className="flex-1"
          />
        </View>
      }
    >
      {capture.type === 'photo' ? (
        <Image
          accessible
          accessibilityLabel={t('segmentEditor.camera.yourPhoto')}
          source={capture.photo.uri}
          contentFit="contain"
          cachePolicy="none"
          style={styles.picture}
        />
      ) : (
        <RecordedVideo uri={capture.video.uri} />
      )}
    </CaptureLayout>
  );
}
