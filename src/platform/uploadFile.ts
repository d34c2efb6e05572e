import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { UploadRequest, UploadResponse } from './dependencies';
import { deleteDirectory, ensureDirectory } from './directories';
import { toSafeFileName } from './fileNames';

export async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const file = new File(request.uri);
  const fileName = toSafeFileName(request.fileName);
  if (file.name === fileName) return postFile(file, request);

  // Both native implementations take the multipart file name from the file on disk.
  const stagingDirectory = ensureDirectory(new Directory(Paths.cache, 'staging', randomUUID()));
  try {
    const renamedFile = new File(stagingDirectory, fileName);
    await file.copy(renamedFile);
    return await postFile(renamedFile, request);
  } finally {
    deleteDirectory(stagingDirectory);
  }
}

async function postFile(file: File, request: UploadRequest): Promise<UploadResponse> {
  // An automatic screen lock would suspend the app, and with it the upload.
  const keepAwakeTag = randomUUID();
  await activateKeepAwakeAsync(keepAwakeTag);
  try {
    const { status, body } = await file.upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // An iOS background session waits for days while offline instead of reporting the failure.
      sessionType: 'foreground',
      headers: request.headers,
      onProgress: request.onProgress,
      signal: request.signal,
    });
    return { status, body };
  } finally {
    // Android rejects this once the activity is gone, which releases the screen anyway.
    deactivateKeepAwake(keepAwakeTag).catch(() => {});
  }
}
