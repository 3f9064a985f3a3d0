import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileSystem, getShareDirectory } from '../../src/services/fileSystem';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

test('reports the size of a picked file before it is read', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });

  expect(await createFileSystem().pickFile()).toMatchObject({ byteCount: 2 });
});

test('returns null when the picker is canceled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await createFileSystem().pickFile()).toBeNull();
});

test('shares only the database files that exist', async () => {
  new Directory(Paths.document, 'SQLite').create();
  new File(Paths.document, 'SQLite', 'thyme-left.db').write('SQLite format 3');

  await createFileSystem().shareDatabaseFiles();

  expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([expect.stringMatching(/SQLite\/thyme-left\.db$/)]);
});

test('deletes earlier exports with the caches', async () => {
  const exportedFile = new File(getShareDirectory(), 'backup.json');
  exportedFile.write('{}');

  await createFileSystem().clearCaches();

  expect(exportedFile.exists).toBe(false);
});

test.each(['ImagePicker', 'ImageManipulator'])('deletes the photos in the %s cache', async (directoryName) => {
  new Directory(Paths.cache, directoryName).create();
  const photoFile = new File(Paths.cache, directoryName, 'photo.jpg');
  photoFile.write('photo');

  await createFileSystem().clearCaches();

  expect(photoFile.exists).toBe(false);
});
