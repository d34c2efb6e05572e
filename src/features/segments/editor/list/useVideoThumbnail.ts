import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { useEffect, useState } from 'react';

const MAX_EDGE_PX = 256;

async function generateThumbnail(uri: string): Promise<VideoThumbnail | undefined> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const options = { maxWidth: MAX_EDGE_PX, maxHeight: MAX_EDGE_PX };
    return (await player.generateThumbnailsAsync([0], options))[0];
  } finally {
    player.release();
  }
}

/** Returns the first frame of a local video, or undefined until and unless it can be decoded. */
export function useVideoThumbnail(uri: string | undefined): VideoThumbnail | undefined {
  const [thumbnail, setThumbnail] = useState<VideoThumbnail>();

  useEffect(() => {
    if (uri) generateThumbnail(uri).then(setThumbnail, () => setThumbnail(undefined));
  }, [uri]);

  return thumbnail;
}
