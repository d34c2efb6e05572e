import { Directory, File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that jest-expo provides. */
export function writeCacheFile(name: string, content = 'content') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

export function listCacheDirectory(name: string) {
  const directory = new Directory(Paths.cache, name);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export function clearDeviceFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
