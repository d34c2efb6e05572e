import type { Media } from '@/services/generated/schema';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Returns width over height within the bounds. A draft's file can lack its dimensions. */
export function getAspectRatio({ width, height }: Media, min = 0, max = Infinity): number {
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
  return Math.min(max, Math.max(min, aspectRatio));
}
