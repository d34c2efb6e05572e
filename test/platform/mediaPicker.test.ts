import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { mediaPicker } from '@/platform/mediaPicker';

import { clearDeviceFiles, listCacheDirectory, writeCacheFile } from './deviceFiles';
import { testOn } from './testOn';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  clearDeviceFiles();
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
});

/** Like the native module, keeps the aspect ratio when one dimension is given. */
function stubDecodedSize(width: number, height: number) {
  let scale = 1;
  const getSize = () => ({ width: Math.round(width * scale), height: Math.round(height * scale) });
  const saveAsync = async () => ({ uri: writeCacheFile('encoded', '123').uri, ...getSize() });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => ({ ...getSize(), saveAsync, release: () => {} }),
    release: () => {},
  });
}

function stubLibraryAsset(asset: object) {
  const assets = [{ uri: writeCacheFile('original', '1234567').uri, ...asset }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

async function pickPhoto(fileName: string, mimeType: string, width: number, height: number) {
  stubLibraryAsset({ fileName, mimeType, width, height });
  stubDecodedSize(width, height);
  return (await mediaPicker.pickPhotos(1)).files[0];
}

test('converts a HEIC camera photo to a JPEG of 2560 px', async () => {
  const photo = await pickPhoto('IMG_1.HEIC', 'image/heic', 3024, 4032);

  expect(photo).toEqual({
    uri: 'file:///mock/cache/encoded',
    name: 'IMG_1.jpg',
    mime: 'image/jpeg',
    bytes: 3,
    width: 1920,
    height: 2560,
  });
});

test('deletes the original of a converted photo', async () => {
  await pickPhoto('IMG_1.HEIC', 'image/heic', 3024, 4032);

  expect(listCacheDirectory('.')).toEqual(['encoded']);
});

test('converts a small HEIC image to PNG, which keeps transparency', async () => {
  const photo = await pickPhoto('sticker.heic', 'image/heic', 600, 600);

  expect(photo).toMatchObject({ name: 'sticker.png', mime: 'image/png', width: 600 });
});

test.each([
  ['a large PNG', 'image/png', 4000, 3000],
  ['a GIF', 'image/gif', 4000, 3000],
  ['a WebP', 'image/webp', 4000, 3000],
  ['a tall JPEG screenshot', 'image/jpeg', 1080, 9000],
  ['a JPEG of exactly 2560 px', 'image/jpeg', 2560, 1920],
])('leaves %s unchanged', async (_description, mime, width, height) => {
  const photo = await pickPhoto('image', mime, width, height);

  expect(photo).toMatchObject({ uri: 'file:///mock/cache/original', bytes: 7 });
});

test("scales a captured photo by its upright size, not the sensor's", async () => {
  stubDecodedSize(3000, 4000);
  const capture = { uri: writeCacheFile('capture.jpg').uri, width: 4000, height: 3000 };

  const photo = await mediaPicker.prepareCapturedPhoto(capture);

  expect(photo).toMatchObject({ width: 1920, height: 2560 });
});

test("converts a video's duration from milliseconds to seconds", async () => {
  stubLibraryAsset({ duration: 300_500 });

  const { files } = await mediaPicker.pickVideos(1);

  expect(files[0].durationSec).toBe(300.5);
});

test('reads the name and size from disk when the picker omits them', async () => {
  stubLibraryAsset({ fileName: null, fileSize: undefined });

  const { files } = await mediaPicker.pickVideos(1);

  expect(files[0]).toMatchObject({ name: 'original', bytes: 7 });
});

test('describes a captured video', async () => {
  const { uri } = writeCacheFile('1F3A.mov', '12345');

  const video = await mediaPicker.prepareCapturedVideo({ uri, durationSec: 12 });

  expect(video).toMatchObject({ name: 'video.mov', bytes: 5, durationSec: 12 });
});

test('asks for up to maxCount originals, from iCloud too', async () => {
  await mediaPicker.pickVideos(5);

  expect(jest.mocked(launchImageLibraryAsync).mock.calls[0][0]).toMatchObject({
    mediaTypes: 'videos',
    allowsMultipleSelection: true,
    selectionLimit: 5,
    quality: 1,
    shouldDownloadFromNetwork: true,
  });
});

test('crops an avatar to a square', async () => {
  await mediaPicker.pickAvatar();

  expect(jest.mocked(launchImageLibraryAsync).mock.calls[0][0]).toMatchObject({
    allowsEditing: true,
    aspect: [1, 1],
  });
});

test('reports a dismissed picker as cancelled', async () => {
  expect(await mediaPicker.pickPhotos(3)).toEqual({ status: 'cancelled' });
});

testOn('ios', 'reports denied library access', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await mediaPicker.pickPhotos(3)).toEqual({ status: 'permission-denied' });
});

testOn('android', 'opens the photo picker without asking for a permission', async () => {
  await mediaPicker.pickPhotos(3);

  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("keeps a PDF's own name", async () => {
  const assets = [{ uri: writeCacheFile('9C1E.pdf', '1234').uri, name: '入住指南.pdf' }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const { files } = await mediaPicker.pickPdf();

  expect(files).toMatchObject([{ name: '入住指南.pdf', bytes: 4 }]);
});
