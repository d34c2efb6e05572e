import type { Dependencies, PickResult, TokenStorage } from '@/platform/dependencies';

import { createFakeDraftFiles } from './createFakeDraftFiles';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { buildPickedPdf, buildPickedPhoto, buildPickedVideo } from './pickedFiles';

export function createFakeTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createPickMock(file: ReturnType<typeof buildPickedPhoto>) {
  return jest.fn(async (): Promise<PickResult> => ({ status: 'picked', files: [file] }));
}

/**
 * Each picker gives one valid file. Functions are Jest mocks, so a test can change an outcome:
 * `jest.mocked(dependencies.mediaPicker.pickPhotos).mockResolvedValue({ status: 'cancelled' })`.
 */
export function createFakeDependencies(overrides: Partial<Dependencies> = {}): Dependencies {
  return {
    config: { apiUrl: 'http://localhost:4000', contactEmail: 'support@example.com' },
    httpAdapter: async ({ url }) => {
      throw new Error(`No fake server receives the request to ${url}: override httpAdapter`);
    },
    tokenStorage: createFakeTokenStorage(),
    shareText: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    DateTimePicker: FakeDateTimePicker,
    mediaPicker: {
      pickPhotos: createPickMock(buildPickedPhoto()),
      pickVideos: createPickMock(buildPickedVideo()),
      pickPdf: createPickMock(buildPickedPdf()),
      pickAvatar: createPickMock(buildPickedPhoto({ width: 800, height: 800 })),
      prepareCapturedPhoto: jest.fn(async (photo) => buildPickedPhoto(photo)),
      prepareCapturedVideo: jest.fn(async (video) => buildPickedVideo(video)),
    },
    draftFiles: createFakeDraftFiles(),
    uploadFile: jest.fn(async ({ url }) => {
      throw new Error(`No fake server receives the upload to ${url}: override uploadFile`);
    }),
    pdfViewer: {
      openPdf: jest.fn(async () => {}),
      deleteItemPdfs: jest.fn(async () => {}),
      deleteAllPdfs: jest.fn(async () => {}),
    },
    googleSignIn: null,
    reportError: jest.fn(),
    ...overrides,
  };
}
