import { TRANSFER_TIMEOUT_MS } from '@app/api/client';
import { isTemporaryError } from '@app/api/errors';
import {
  commitImport,
  createImport,
  type ImportPreview,
  type ImportResult,
  type ImportUpdate,
  updateImport,
} from '@app/api/generated';
import { createUploadOptions } from '@app/api/uploads';
import type { LocalFile } from '@app/device/types';
import { UserFacingError } from '@app/domain/errors';
import type { Workspace } from '@app/sync/Workspace';

export const MAX_FILE_MEGABYTES = 25;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** A preview, and the `Idempotency-Key` of every attempt to commit it. */
export interface ImportDraft {
  preview: ImportPreview;
  idempotencyKey: string;
}

export async function uploadFile(
  workspace: Workspace,
  file: LocalFile & { byteCount: number },
  { onProgress, signal }: { onProgress: (fraction: number) => void; signal: AbortSignal },
): Promise<ImportPreview> {
  if (file.byteCount > MAX_FILE_BYTES) {
    throw new UserFacingError(
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Import it in parts.`,
    );
  }
  onProgress(0);
  // The file is compared with a stock that includes this phone's queued changes.
  await workspace.syncNow();
  const { data } = await createImport({
    client: workspace.client,
    path: { store_id: workspace.storeId },
    ...(await createUploadOptions(workspace.context.device.files, file)),
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });
  return data;
}

export function requestPreview(
  workspace: Workspace,
  importId: string,
  update: ImportUpdate,
): Promise<ImportPreview> {
  const path = { store_id: workspace.storeId, import_id: importId };
  return workspace.runOnline(client =>
    updateImport({ client, path, body: update, timeout: TRANSFER_TIMEOUT_MS }),
  );
}

/** Calls `onSaved` when the server has committed, and resolves after the pull of the new items. */
export async function commitDraft(
  workspace: Workspace,
  { preview, idempotencyKey }: ImportDraft,
  onSaved: () => void,
): Promise<ImportResult> {
  try {
    return await workspace.runOnline(async client => {
      const response = await commitImport({
        client,
        path: { store_id: workspace.storeId, import_id: preview.id },
        headers: { 'Idempotency-Key': idempotencyKey },
        body: { skipInvalidRows: preview.invalidCount > 0 },
        timeout: TRANSFER_TIMEOUT_MS,
      });
      onSaved();
      return response;
    });
  } catch (error) {
    throw isTemporaryError(error)
      ? new UserFacingError(
          'The server didn’t confirm the import. Try again: nothing will be added twice.',
        )
      : error;
  }
}
