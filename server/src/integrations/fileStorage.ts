import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  access,
  constants,
  link,
  mkdir,
  open,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from '../core/mediaStorage.js';

const STORAGE_ID_FILE_NAME = 'storage-id';

async function flushToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

// A hard link fails when its name exists, so instances that start together agree on one id.
async function createStorageIdIfAbsent(idPath: string): Promise<void> {
  const storageId = randomUUID();
  const temporaryPath = `${idPath}.${storageId}`;
  try {
    await writeFile(temporaryPath, storageId, { flush: true });
    await link(temporaryPath, idPath);
    await flushToDisk(path.dirname(idPath));
  } catch (error) {
    // An existing id must let the server start on a full disk too, since cleanup frees space.
    if (!existsSync(idPath)) throw error;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Stores media as `<directory>/<publicId>/<variant>`. `directory` must exist. */
export async function openFileStorage(directory: string): Promise<MediaStorage> {
  const rootDirectory = path.resolve(directory);
  const idPath = path.join(rootDirectory, STORAGE_ID_FILE_NAME);
  await createStorageIdIfAbsent(idPath);
  const storageId = await readFile(idPath, 'utf8');

  async function checkAvailability(): Promise<void> {
    await access(rootDirectory, constants.W_OK);
    if ((await readFile(idPath, 'utf8')) !== storageId) {
      throw new Error(`${idPath} no longer holds storage id ${storageId}`);
    }
  }

  return {
    storageId,
    checkAvailability,

    async prepareFiles(publicId) {
      await checkAvailability();
      await mkdir(path.join(rootDirectory, publicId));
    },

    getFilePath(publicId, variant) {
      return path.join(rootDirectory, publicId, variant);
    },

    async commitFiles(publicId) {
      const mediaDirectory = path.join(rootDirectory, publicId);
      await rm(path.join(mediaDirectory, 'upload'), { force: true });
      const fileNames = await readdir(mediaDirectory);
      const filePaths = fileNames.map((fileName) => path.join(mediaDirectory, fileName));
      await Promise.all([...filePaths, mediaDirectory, rootDirectory].map(flushToDisk));
    },

    async deleteFiles(publicId) {
      // On an unmounted volume every file looks deleted, and the caller would drop its only record.
      await checkAvailability();
      await rm(path.join(rootDirectory, publicId), { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
