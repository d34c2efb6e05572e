import type { DraftFiles } from '@/platform/dependencies';
import { createStore, del, entries, set } from 'idb-keyval';

import { readBlob } from './readBlob';

export async function createBrowserDraftFiles(): Promise<DraftFiles> {
  const store = createStore('sayso-dev', 'draftFiles');
  const storedBlobs = await entries<string, Blob>(store);
  const uriByPath = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    async saveFile({ uri, name }) {
      const path = `drafts/${crypto.getRandomValues(new Uint32Array(2)).join('')}/${name}`;
      const blob = await readBlob(uri);
      await set(path, blob, store);
      uriByPath.set(path, URL.createObjectURL(blob));
      // A phone moves the file, so its old URI stops working here too.
      URL.revokeObjectURL(uri);
      return path;
    },
    getUri: (path) => uriByPath.get(path) ?? `blob:${path}`,
    hasFile: (path) => uriByPath.has(path),
    async deleteFile(path) {
      uriByPath.delete(path);
      await del(path, store);
    },
    listPaths: () => [...uriByPath.keys()],
  };
}
