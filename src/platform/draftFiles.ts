import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { DraftFiles } from './dependencies';
import { deleteDirectory, ensureDirectory } from './directories';
import { toSafeFileName } from './fileNames';

// Stored drafts refer to `drafts/<uuid>/<file name>`. A directory per file lets names repeat.
const ROOT_DIRECTORY_NAME = 'drafts';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const draftFiles: DraftFiles = {
  async saveFile({ uri, name }) {
    const path = `${ROOT_DIRECTORY_NAME}/${randomUUID()}/${toSafeFileName(name)}`;
    const destination = getFile(path);
    ensureDirectory(destination.parentDirectory);
    await new File(uri).move(destination);
    return path;
  },

  getUri: (path) => getFile(path).uri,

  hasFile: (path) => getFile(path).exists,

  async deleteFile(path) {
    deleteDirectory(getFile(path).parentDirectory);
  },

  listPaths() {
    return ensureDirectory(new Directory(Paths.document, ROOT_DIRECTORY_NAME))
      .list()
      .filter((entry) => entry instanceof Directory)
      .flatMap((directory) =>
        // iOS may list a name in its decomposed form, which would not equal the stored path.
        directory
          .list()
          .map((file) => `${ROOT_DIRECTORY_NAME}/${directory.name}/${file.name.normalize('NFC')}`),
      );
  },
};
