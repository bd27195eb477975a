import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import BlobUtil from 'react-native-blob-util';
import { createNativeFiles, excludeDocumentsFromBackup } from './nativeFiles';

// The library's file API on Node, with its strictest behavior: `mkdir` and `mv` reject an existing destination.
jest.mock('react-native-blob-util', () => {
  const { existsSync, mkdtempSync, promises: fs, statSync } = jest.requireActual('node:fs');
  const rootDirectory = mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/save-search-files-`);

  return {
    config: jest.fn(),
    ios: { excludeFromBackupKey: jest.fn() },
    fs: {
      dirs: { CacheDir: `${rootDirectory}/cache`, DocumentDir: `${rootDirectory}/documents` },
      exists: async (path) => existsSync(path),
      isDir: async (path) => statSync(path).isDirectory(),
      mkdir: (path) => fs.mkdir(path, { recursive: !existsSync(path) }),
      mv: (source, destination) => fs.link(source, destination).then(() => fs.unlink(source)),
      unlink: (path) => fs.rm(path, { recursive: true }),
      readFile: fs.readFile,
      writeFile: fs.writeFile,
      lstat: async (directory) =>
        (await fs.readdir(directory)).map((filename) => {
          const stats = statSync(`${directory}/${filename}`);
          return { filename, size: String(stats.size), type: stats.isDirectory() ? 'directory' : 'file' };
        }),
    },
  };
});

const monitoring = { startView: jest.fn(), reportError: jest.fn() };
const downloadRequest = { url: 'https://save.test/media', path: 'media/1', timeoutMs: 10 };

/** The download writes `body`. Without a `status`, it then stalls until it is cancelled. */
function mockDownload({ status, body }) {
  jest.mocked(BlobUtil.config).mockImplementation(({ path }) => ({
    fetch: () => {
      writeFileSync(path, body);
      let cancel;
      const response = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        if (status) {
          resolve({ info: () => ({ status }) });
        }
      });
      return { progress: () => response, cancel };
    },
  }));
}

afterEach(() => {
  rmSync(dirname(BlobUtil.fs.dirs.CacheDir), { recursive: true });
});

it('replaces an existing file', async () => {
  const files = createNativeFiles(monitoring);

  await files.writeText('articles/1.md', 'First');
  await files.writeText('articles/1.md', 'Second');

  expect(await files.readText('articles/1.md')).toBe('Second');
});

it('sums the file sizes of subdirectories', async () => {
  const files = createNativeFiles(monitoring);

  await Promise.all([files.writeText('items/1.md', 'abc'), files.writeText('items/2/1.md', 'de')]);

  expect(await files.getDirectorySize('items')).toBe(5);
});

it('deletes the temporary files of the previous launch only', async () => {
  await createNativeFiles(monitoring).writeText('temporary/old.csv', 'Old');

  const files = createNativeFiles(monitoring);
  await files.writeText('temporary/new.csv', 'New');

  expect(await files.readText('temporary/old.csv')).toBeNull();
  expect(await files.readText('temporary/new.csv')).toBe('New');
});

it('excludes the directory that holds the stored files from iOS backups', async () => {
  await createNativeFiles(monitoring).writeText('items/1.md', 'Article');

  await excludeDocumentsFromBackup();

  const [excludedDirectory] = jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.lastCall;
  expect(readFileSync(`${excludedDirectory}/files/items/1.md`, 'utf8')).toBe('Article');
});

it('stores the body of a successful download', async () => {
  const files = createNativeFiles(monitoring);
  mockDownload({ status: 200, body: 'Photo' });

  await files.downloadFile(downloadRequest);

  expect(await files.readText('media/1')).toBe('Photo');
});

it('returns the body of an error response instead of storing it', async () => {
  const files = createNativeFiles(monitoring);
  mockDownload({ status: 403, body: 'Expired' });

  const response = await files.downloadFile(downloadRequest);

  expect(response).toEqual({ status: 403, body: 'Expired' });
  expect(await files.hasFile('media/1')).toBe(false);
});

it('cancels a stalled download and leaves no partial file', async () => {
  const files = createNativeFiles(monitoring);
  mockDownload({ status: null, body: 'Pho' });

  await expect(files.downloadFile(downloadRequest)).rejects.toThrow('canceled');

  expect(await files.hasFile('media/1')).toBe(false);
  expect(await files.getDirectorySize('temporary')).toBe(0);
});
