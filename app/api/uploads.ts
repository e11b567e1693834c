import type { Files, LocalFile } from '@app/device/types';

import { TRANSFER_TIMEOUT_MS } from './client';

interface UploadOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  timeout: number;
}

/**
 * Returns the options that make a generated function upload `file`. Its own serializer would turn
 * React Native's `{uri, name, type}` part into a string.
 */
export async function createUploadOptions(files: Files, file: LocalFile): Promise<UploadOptions> {
  const formData = await files.createUploadBody(file);
  return {
    body: { file: file as unknown as Blob },
    bodySerializer: () => formData,
    timeout: TRANSFER_TIMEOUT_MS,
  };
}
