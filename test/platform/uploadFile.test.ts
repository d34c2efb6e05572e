import { File, UploadType } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { uploadFile } from '@/platform/uploadFile';

import { clearDeviceFiles, listCacheDirectory, writeCacheFile } from './deviceFiles';

const nativeUpload = jest.spyOn(File.prototype, 'upload');

beforeEach(() => {
  clearDeviceFiles();
  nativeUpload.mockResolvedValue({ status: 201, body: '{}', headers: {} });
});

function buildRequest(overrides = {}) {
  return {
    url: 'https://api.example.com/media',
    uri: writeCacheFile('map.pdf').uri,
    fileName: 'map.pdf',
    headers: { Authorization: 'Bearer token' },
    ...overrides,
  };
}

test('posts the multipart field "file" with the headers, progress callback and signal', async () => {
  const options = { onProgress: jest.fn(), signal: new AbortController().signal };

  await uploadFile(buildRequest(options));

  expect(nativeUpload).toHaveBeenCalledWith('https://api.example.com/media', {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    sessionType: 'foreground',
    headers: { Authorization: 'Bearer token' },
    ...options,
  });
});

test('resolves with the status and body of a refusal', async () => {
  nativeUpload.mockResolvedValue({ status: 413, body: '{"code":"file_too_large"}', headers: {} });

  const response = await uploadFile(buildRequest());

  expect(response).toEqual({ status: 413, body: '{"code":"file_too_large"}' });
});

test('sends the file under fileName when its name on disk differs', async () => {
  await uploadFile(buildRequest({ fileName: '入住指南.pdf' }));

  expect(nativeUpload.mock.contexts[0].name).toBe('入住指南.pdf');
});

test('deletes the renamed copy after a failed upload', async () => {
  nativeUpload.mockRejectedValue(new Error('offline'));

  await expect(uploadFile(buildRequest({ fileName: 'guide.pdf' }))).rejects.toThrow('offline');

  expect(listCacheDirectory('staging')).toEqual([]);
});

test('keeps the screen on until the upload has ended, also in failure', async () => {
  nativeUpload.mockRejectedValue(new Error('offline'));

  await expect(uploadFile(buildRequest())).rejects.toThrow('offline');

  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0];
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
