import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useResolveUrl } from '@/components/ApiUrlContext';
import { Text } from '@/components/Text';
import type { Media } from '@/services/generated/schema';
import { formatPlaybackTime } from '@/utils/formatPlaybackTime';

import { getAspectRatio } from './getAspectRatio';
import { MediaFailure } from './MediaFailure';
import { PlayIndicator } from './PlayIndicator';

// An upright video would otherwise be taller than the screen.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;
// Bounds what a video downloads while it only shows its first frame.
const FORWARD_BUFFER_SEC = 5;

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

interface VideoSegmentViewProps {
  media: Media;
  isVisible: boolean;
}

interface InlinePlayerProps extends VideoSegmentViewProps {
  hasStarted: boolean;
  onStart: () => void;
  onError: () => void;
}

function InlinePlayer({
  media,
  isVisible,
  hasStarted,
  onStart,
  onError,
}: InlinePlayerProps): ReactElement {
  const { t } = useTranslation();
  const resolveUrl = useResolveUrl();
  const player = useVideoPlayer(resolveUrl(media.url), (createdPlayer) => {
    createdPlayer.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SEC };
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (!isVisible) player.pause();
  }, [isVisible, player]);

  useEffect(() => {
    if (status === 'error') onError();
  }, [status, onError]);

  function startPlaying(): void {
    player.play();
    onStart();
  }

  return (
    <>
      <VideoView
        player={player}
        nativeControls={hasStarted}
        fullscreenOptions={{ enable: true }}
        playsInline
        // Android's default surface ignores the rounded corners and the sheets above it.
        surfaceType="textureView"
        style={styles.video}
      />
      {!hasStarted && (
        <Pressable
          role="button"
          aria-label={t('segmentView.playVideo')}
          onPress={startPlaying}
          className="absolute inset-0 active:opacity-70"
        >
          <PlayIndicator isLoading={status !== 'readyToPlay'} />
        </Pressable>
      )}
    </>
  );
}

/** Holds a player only while it is on screen or has a playback position to keep. */
export function VideoSegmentView({ media, isVisible }: VideoSegmentViewProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'started' | 'failed'>('idle');
  const hasStarted = status === 'started';

  if (status === 'failed') {
    return (
      <MediaFailure
        icon="videocam-off"
        message={t('segmentView.videoFailed')}
        onRetry={() => setStatus('idle')}
      />
    );
  }

  return (
    <View
      className="w-full overflow-hidden rounded-card bg-black"
      style={{ aspectRatio: getAspectRatio(media, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}
    >
      {isVisible || hasStarted ? (
        <InlinePlayer
          media={media}
          isVisible={isVisible}
          hasStarted={hasStarted}
          onStart={() => setStatus('started')}
          onError={() => setStatus('failed')}
        />
      ) : (
        <PlayIndicator />
      )}
      {!hasStarted && media.durationSec !== null && (
        <View className="absolute bottom-3 right-3 rounded-full bg-black/70 px-2.5 py-1">
          <Text variant="caption" color="onFill">
            {formatPlaybackTime(Math.max(1, media.durationSec))}
          </Text>
        </View>
      )}
    </View>
  );
}
