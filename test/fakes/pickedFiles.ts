import type { PickedFile } from '@/platform/dependencies';

export function buildPickedPhoto(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///cache/lake.jpg',
    name: 'lake.jpg',
    bytes: 1_200_000,
    mime: 'image/jpeg',
    width: 2560,
    height: 1920,
    ...overrides,
  };
}

export function buildPickedVideo(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///cache/tour.mp4',
    name: 'tour.mp4',
    bytes: 24_000_000,
    mime: 'video/mp4',
    width: 1080,
    height: 1920,
    durationSec: 42,
    ...overrides,
  };
}

export function buildPickedPdf(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///cache/document.pdf',
    name: 'Trail map.pdf',
    bytes: 2_500_000,
    mime: 'application/pdf',
    ...overrides,
  };
}
