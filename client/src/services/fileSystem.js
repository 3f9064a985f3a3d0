import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { DATABASE_NAME } from './database';

const SHARE_DIRECTORY_NAME = 'share';
// expo-image-picker and expo-image-manipulator write their copies of a photo to the last two.
const CACHE_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

/** The directory of the files that the app hands to the system's share sheet. */
export function getShareDirectory() {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export function createFileSystem() {
  /** Resolves to { byteCount, readText() }, or to null on cancel. */
  async function pickFile() {
    const { canceled, result: file } = await File.pickFileAsync();
    return canceled ? null : { byteCount: file.size, readText: () => file.text() };
  }

  /** The write-ahead log holds the latest commits, so it is shared after the database itself. */
  async function shareDatabaseFiles() {
    const files = [DATABASE_NAME, `${DATABASE_NAME}-wal`].map(
      (fileName) => new File(Paths.document, 'SQLite', fileName),
    );
    for (const file of files.filter(({ exists }) => exists)) {
      await shareAsync(file.uri, { mimeType: 'application/octet-stream' });
    }
  }

  async function clearCaches() {
    const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    directories.filter(({ exists }) => exists).forEach((directory) => directory.delete());
    await Image.clearDiskCache();
  }

  return { pickFile, shareDatabaseFiles, clearCaches };
}
