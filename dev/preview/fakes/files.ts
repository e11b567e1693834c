import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FilePath, Files } from '@app/device/types';

import { previewControls } from '../controls';

const fileStore = createStore('vitrine-files', 'files');

export async function fetchBlob(uri: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(uri, options);
  if (!response.ok) {
    throw new Error(`${uri} returned status ${response.status}`);
  }
  return response.blob();
}

export async function writeBlob(blob: Blob, path: FilePath): Promise<string> {
  await set(path, blob, fileStore);
  return URL.createObjectURL(blob);
}

export const files: Files = {
  async findFile(path) {
    const blob = await get<Blob>(path, fileStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async copyFile(sourceUri, path) {
    return writeBlob(await fetchBlob(sourceUri), path);
  },
  async downloadFile({ url, headers, timeoutMs }, path) {
    if (previewControls.isEnabled('isOffline')) {
      throw new Error(`Cannot download ${url} while offline`);
    }
    return writeBlob(
      await fetchBlob(url, { headers, signal: AbortSignal.timeout(timeoutMs) }),
      path,
    );
  },
  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL((await get<Blob>(path, fileStore))!);
    await new Promise(resolve => (reader.onload = resolve));
    return String(reader.result).split(',')[1]!;
  },
  async writeBase64(content, path) {
    return writeBlob(await fetchBlob(`data:application/octet-stream;base64,${content}`), path);
  },
  async deletePath(path) {
    const allPaths = await keys<string>(fileStore);
    await delMany(
      allPaths.filter(candidate => `${candidate}/`.startsWith(path.replace(/\/?$/, '/'))),
      fileStore,
    );
  },
  async createUploadBody({ uri, name, type }) {
    const body = new FormData();
    body.append('file', new File([await fetchBlob(uri)], name, { type }));
    return body;
  },
};
