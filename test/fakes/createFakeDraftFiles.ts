import { randomUUID } from 'node:crypto';

import type { DraftFiles } from '@/platform/dependencies';

export function createFakeDraftFiles(initialPaths: string[] = []): DraftFiles {
  const paths = new Set(initialPaths);
  return {
    saveFile: jest.fn(async ({ name }) => {
      const path = `drafts/${randomUUID()}/${name}`;
      paths.add(path);
      return path;
    }),
    getUri: (path) => `file:///documents/${path}`,
    hasFile: (path) => paths.has(path),
    deleteFile: async (path) => void paths.delete(path),
    listPaths: () => [...paths],
  };
}
