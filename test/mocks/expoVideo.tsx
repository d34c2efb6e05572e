import { EventEmitter } from 'expo';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

class MockVideoPlayer extends EventEmitter {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  source: unknown;

  play = jest.fn(() => this.setIsPlaying(true));
  pause = jest.fn(() => this.setIsPlaying(false));
  replaceAsync = jest.fn(async (source: unknown) => void (this.source = source));
  generateThumbnailsAsync = jest.fn(async () => []);
  release = jest.fn();

  /** Call it inside `act`, with `loading`, `readyToPlay` or `error`. */
  setStatus(status: string) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  private setIsPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

/** Every player that `useVideoPlayer` has created in the current test, oldest first. */
export const videoPlayers: MockVideoPlayer[] = [];

export const videoViewControls = { enterFullscreen: jest.fn(), exitFullscreen: jest.fn() };

export function createVideoPlayer(source: unknown) {
  return Object.assign(new MockVideoPlayer(), { source });
}

export function useVideoPlayer(source: unknown, setUp?: (player: MockVideoPlayer) => void) {
  const [player] = useState(() => {
    const createdPlayer = createVideoPlayer(source);
    setUp?.(createdPlayer);
    videoPlayers.push(createdPlayer);
    return createdPlayer;
  });
  return player;
}

export function VideoView({ ref, ...props }) {
  useImperativeHandle(ref, () => videoViewControls);
  return <View testID="video-view" {...props} />;
}
