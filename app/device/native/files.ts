import * as fs from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';

import { createSerialQueue } from '@app/domain/serialTask';

import type { DownloadRequest, FilePath, Files } from '../types';
import { awaitWithTimeout } from './awaitWithTimeout';

// Libraries keep their files in the same system directories, where `deletePath` must not reach.
const APP_DIRECTORY_NAME = 'vitrine';
const FILE_SCHEME = 'file://';

// Replacing and deleting each take several native calls, which must not interleave.
const enqueueChange = createSerialQueue();

function resolvePath(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  if (segments.includes('..')) {
    throw new Error(`path must not contain a ".." segment: ${path}`);
  }
  const rootDirectory = root === 'cache' ? fs.CachesDirectoryPath : fs.DocumentDirectoryPath;
  return [rootDirectory, APP_DIRECTORY_NAME, ...segments].join('/');
}

// The share sheet and the HTTP client parse a URI, so "#", "?" and "%" in a name need encoding.
function encodeFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

// react-native-fs strips the scheme but does not decode the path.
function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Moves the file at the absolute `sourcePath` to `path`, replacing a file, and returns its URI. */
export function moveFile(sourcePath: string, path: FilePath): Promise<string> {
  return enqueueChange(async () => {
    const destinationPath = resolvePath(path);
    // On iOS, the PDF renderer and the downloader resolve even if they could not write their file.
    if (!(await fs.exists(sourcePath))) {
      throw new Error(`sourcePath does not exist: ${sourcePath}`);
    }
    await fs.mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
    // iOS does not overwrite the destination.
    await deleteIfExists(destinationPath);
    await fs.moveFile(sourcePath, destinationPath);
    return encodeFileUri(destinationPath);
  });
}

/** Moves a picker's copy from the library's directory, where it would outlive sign-out. */
export function movePickedFile(uri: string): Promise<string> {
  const sourcePath = decodeFileUri(uri);
  return moveFile(sourcePath, `cache/picked/${sourcePath.split('/').at(-1)}`);
}

export async function getByteCount(uri: string): Promise<number> {
  const { size } = await fs.stat(decodeFileUri(uri));
  return size;
}

/** Keeps a failed or interrupted `write` from leaving a partial file at `path`. */
async function writeThroughTemporaryFile(
  path: FilePath,
  write: (temporaryPath: string) => Promise<void>,
): Promise<string> {
  const temporaryPath = `${fs.CachesDirectoryPath}/${generateUuid()}.partial`;
  try {
    await write(temporaryPath);
    return await moveFile(temporaryPath, path);
  } catch (error) {
    await deleteIfExists(temporaryPath);
    throw error;
  }
}

async function downloadToPath({ url, headers, timeoutMs }: DownloadRequest, absolutePath: string) {
  const { jobId, promise } = fs.downloadFile({
    fromUrl: url,
    toFile: absolutePath,
    headers,
    connectionTimeout: timeoutMs,
    readTimeout: timeoutMs,
    // A copy in iOS's URL cache would outlive sign-out.
    cacheable: false,
  });
  // On iOS, `promise` never settles if an interrupted download could be resumed.
  const { statusCode } = await awaitWithTimeout(promise, timeoutMs, `GET ${url}`).catch(error => {
    fs.stopDownload(jobId);
    throw error;
  });
  if (statusCode !== 200) {
    throw new Error(`GET ${url} returned status ${statusCode}`);
  }
}

export const files: Files = {
  async findFile(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath)) ? encodeFileUri(absolutePath) : null;
  },

  copyFile: (sourceUri, path) =>
    writeThroughTemporaryFile(path, temporaryPath =>
      fs.copyFile(decodeFileUri(sourceUri), temporaryPath),
    ),

  downloadFile: (request, path) =>
    writeThroughTemporaryFile(path, temporaryPath => downloadToPath(request, temporaryPath)),

  readBase64: async path => fs.readFile(resolvePath(path), 'base64'),

  writeBase64: (content, path) =>
    writeThroughTemporaryFile(path, temporaryPath =>
      fs.writeFile(temporaryPath, content, 'base64'),
    ),

  deletePath: path => enqueueChange(() => deleteIfExists(resolvePath(path))),

  async createUploadBody({ uri, name, type }) {
    // React Native reports a missing file as a network error, which callers retry indefinitely.
    if (!(await fs.exists(decodeFileUri(uri)))) {
      throw new Error(`file.uri does not exist: ${uri}`);
    }
    const body = new FormData();
    body.append('file', { uri, name, type });
    return body;
  },
};
