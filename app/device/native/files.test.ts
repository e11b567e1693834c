import * as fs from '@dr.pogodin/react-native-fs';

import { files } from './files';

/** File contents by absolute path. */
const mockDisk = new Map<string, string>();

// Has the stricter behaviour of each platform: `moveFile` as on iOS, `unlink` as on Android.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const readFile = async (path: string) =>
    mockDisk.get(path) ?? Promise.reject(new Error(`ENOENT: ${path}`));
  const unlink = (path: string) => readFile(path).then(() => mockDisk.delete(path));
  const copyFile = async (source: string, destination: string) => {
    if (mockDisk.has(destination)) {
      throw new Error(`EEXIST: ${destination}`);
    }
    mockDisk.set(destination, await readFile(source));
  };
  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    copyFile,
    downloadFile: jest.fn(),
    exists: async (path: string) => mockDisk.has(path),
    mkdir: jest.fn(),
    moveFile: (source: string, destination: string) =>
      copyFile(source, destination).then(() => unlink(source)),
    readFile,
    stopDownload: jest.fn(),
    unlink,
    writeFile: async (path: string, content: string) => mockDisk.set(path, content),
  };
});

const REQUEST = { url: 'https://example.com/photo', headers: {}, timeoutMs: 1000 };

function mockDownload(getResult: () => Promise<{ statusCode: number }>) {
  (fs.downloadFile as jest.Mock).mockImplementation(({ toFile }) => {
    mockDisk.set(toFile, 'body');
    return { jobId: 7, promise: getResult() };
  });
}

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['audit.pdf', 'file:///caches/vitrine/audit.pdf'],
  ['Safe #2 100%?.pdf', 'file:///caches/vitrine/Safe%20%232%20100%25%3F.pdf'],
  ['é.pdf', 'file:///caches/vitrine/%C3%A9.pdf'],
])('encodes the name %s in the URI', async (name, expectedUri) => {
  expect(await files.writeBase64('QQ==', `cache/${name}`)).toBe(expectedUri);
  expect(await files.findFile(`cache/${name}`)).toBe(expectedUri);
});

it('returns null for a missing file', async () => {
  expect(await files.findFile('cache/missing.pdf')).toBeNull();
});

it('rejects a path that leaves the app directory', async () => {
  await expect(files.deletePath('documents/../datastore')).rejects.toThrow('".." segment');
});

it('creates the parent directory', async () => {
  await files.writeBase64('QQ==', 'documents/photos/queued/1.jpg');

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/vitrine/photos/queued');
});

it('keeps the last of two concurrent writes to one path', async () => {
  await Promise.all(['QQ==', 'Qg=='].map(content => files.writeBase64(content, 'cache/a.pdf')));

  expect(await files.readBase64('cache/a.pdf')).toBe('Qg==');
});

it('copies from a percent-encoded URI', async () => {
  mockDisk.set('/tmp/my ring.jpg', 'photo');

  await files.copyFile('file:///tmp/my%20ring.jpg', 'documents/1.jpg');

  expect(mockDisk.get('/documents/vitrine/1.jpg')).toBe('photo');
});

it('keeps the existing file when a copy fails', async () => {
  await files.writeBase64('QQ==', 'documents/1.jpg');

  await expect(files.copyFile('file:///missing', 'documents/1.jpg')).rejects.toThrow('ENOENT');

  expect(await files.readBase64('documents/1.jpg')).toBe('QQ==');
});

it('deletes idempotently', async () => {
  await files.writeBase64('QQ==', 'cache/a.pdf');

  await Promise.all([files.deletePath('cache/a.pdf'), files.deletePath('cache/a.pdf')]);

  expect(mockDisk.size).toBe(0);
});

it('stores a response with status 200', async () => {
  mockDownload(async () => ({ statusCode: 200 }));

  await files.downloadFile(REQUEST, 'cache/1.jpg');

  expect([...mockDisk]).toEqual([['/caches/vitrine/1.jpg', 'body']]);
});

it.each([
  ['status 404', async () => ({ statusCode: 404 })],
  ['status 206', async () => ({ statusCode: 206 })],
  ['connection reset', () => Promise.reject(new Error('connection reset'))],
])('leaves no file after a download with %s', async (message, getResult) => {
  mockDownload(getResult);

  await expect(files.downloadFile(REQUEST, 'cache/1.jpg')).rejects.toThrow(message);

  expect(mockDisk.size).toBe(0);
});

it('stops a download that never settles', async () => {
  mockDownload(() => new Promise(() => {}));

  const outcome = files.downloadFile(REQUEST, 'cache/1.jpg').catch(error => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('GET https://example.com/photo timed out after 1000 ms');
  expect(fs.stopDownload).toHaveBeenCalledWith(7);
});

it('rejects an upload body for a missing file', async () => {
  const file = { uri: 'file:///missing.jpg', name: 'photo.jpg', type: 'image/jpeg' };

  await expect(files.createUploadBody(file)).rejects.toThrow('does not exist');
});
