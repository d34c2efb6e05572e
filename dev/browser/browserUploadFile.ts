import type { UploadRequest, UploadResponse } from '@/platform/dependencies';

import { readBlob } from './readBlob';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export async function browserUploadFile(upload: UploadRequest): Promise<UploadResponse> {
  const form = new FormData();
  form.append('file', await readBlob(upload.uri), upload.fileName);
  upload.signal?.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', upload.url);
    for (const [name, value] of Object.entries(upload.headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) =>
      upload.onProgress?.({ bytesSent: loaded, totalBytes: total });
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`The upload to ${upload.url} got no response`));
    request.onabort = () => reject(new DOMException('The upload was aborted', 'AbortError'));
    upload.signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
