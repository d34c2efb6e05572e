import { File, Paths } from 'expo-file-system';

import { draftFiles } from '@/platform/draftFiles';

import { clearDeviceFiles, writeCacheFile } from './deviceFiles';

beforeEach(clearDeviceFiles);

function saveFile(name: string, content?: string) {
  return draftFiles.saveFile({ uri: writeCacheFile('picked', content).uri, name });
}

test('stores a file under a path relative to the document directory', async () => {
  const path = await saveFile('入住 指南 #1.pdf', 'guide');

  expect(path).toMatch(/^drafts\/[0-9a-f-]{36}\/入住 指南 #1\.pdf$/);
  expect(new File(Paths.document, path).textSync()).toBe('guide');
});

test('leaves no copy of a saved file in the cache', async () => {
  await saveFile('map.pdf');

  expect(Paths.cache.list()).toEqual([]);
});

test('keeps two files of the same name apart', async () => {
  const paths = [await saveFile('photo.jpg', 'first'), await saveFile('photo.jpg', 'second')];

  const contents = paths.map((path) => new File(draftFiles.getUri(path)).textSync());

  expect(contents).toEqual(['first', 'second']);
});

test('lists the paths that it returned', async () => {
  const paths = [await saveFile('cafe\u0301 100%.pdf'), await saveFile('入住指南.pdf')];

  expect(draftFiles.listPaths().sort()).toEqual(paths.sort());
});

test('deletes only the named file', async () => {
  const [deletedPath, keptPath] = [await saveFile('a.pdf'), await saveFile('b.pdf')];

  await draftFiles.deleteFile(deletedPath);

  expect([draftFiles.hasFile(deletedPath), draftFiles.hasFile(keptPath)]).toEqual([false, true]);
});

test('accepts the deletion of a file that is already gone', async () => {
  await expect(draftFiles.deleteFile('drafts/gone/a.pdf')).resolves.toBeUndefined();
});
