import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { DATABASE_NAME } from './database';

/** The directory of the files that the app hands to the system's share sheet. */
export function getShareDirectory() {
  const directory = new Directory(Paths.cache, 'share');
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
    getShareDirectory().delete();
    await Image.clearDiskCache();
  }

  return { pickFile, shareDatabaseFiles, clearCaches };
}
