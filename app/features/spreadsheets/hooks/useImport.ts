import { useEffect, useRef, useState } from 'react';
import { v4 as uuidv4 } from 'uuid';

import { hasErrorCode } from '@app/api/errors';
import type { ImportPreview, ImportResult, ImportUpdate } from '@app/api/generated';
import { useDevice } from '@app/device/DeviceContext';
import { getErrorMessage } from '@app/domain/errors';
import { useWorkspace } from '@app/sync/hooks';

import { commitDraft, type ImportDraft, requestPreview, uploadFile } from '../importRequests';

export type ImportTask = 'uploading' | 'updating' | 'saving' | 'downloading';

/** Holds one import, from the picked file to the result. Its functions set `errorMessage` on failure. */
export function useImport() {
  const workspace = useWorkspace();
  const { pickers, haptics } = useDevice();
  const [task, setTask] = useState<ImportTask | null>(null);
  const [upload, setUpload] = useState({ fileName: '', fraction: 0 });
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  // Without its response, the server may hold a plan that the owner has not seen.
  const [unconfirmedUpdate, setUnconfirmedUpdate] = useState<ImportUpdate | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const uploadController = useRef<AbortController>(null);

  useEffect(() => () => uploadController.current?.abort(), []);

  async function runTask(name: ImportTask, run: () => Promise<void>): Promise<void> {
    setErrorMessage(undefined);
    setTask(name);
    await run().catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    setTask(null);
  }

  function showPreview(preview: ImportPreview): void {
    setDraft({ preview, idempotencyKey: uuidv4() });
    setUnconfirmedUpdate(null);
  }

  async function sendCommit(currentDraft: ImportDraft): Promise<void> {
    setResult(await commitDraft(workspace, currentDraft, () => setTask('downloading')));
    haptics.triggerFeedback('success');
  }

  async function sendUpdate(currentDraft: ImportDraft, update: ImportUpdate): Promise<void> {
    setUnconfirmedUpdate(update);
    try {
      showPreview(await requestPreview(workspace, currentDraft.preview.id, update));
    } catch (error) {
      if (!hasErrorCode(error, 'import_committed')) {
        throw error;
      }
      // An earlier commit succeeded and its response was lost. Repeating it returns the result.
      await sendCommit(currentDraft);
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await pickers.pickSpreadsheet();
    if (!file) {
      return;
    }
    uploadController.current = new AbortController();
    const { signal } = uploadController.current;
    const onProgress = (fraction: number) => setUpload({ fileName: file.name, fraction });
    setDraft(null);
    await runTask('uploading', async () =>
      showPreview(await uploadFile(workspace, file, { onProgress, signal })),
    );
  }

  function updateOptions(currentDraft: ImportDraft, update: ImportUpdate): Promise<void> {
    return runTask('updating', () => sendUpdate(currentDraft, update));
  }

  function confirmImport(currentDraft: ImportDraft): Promise<void> {
    return runTask('saving', async () => {
      try {
        await sendCommit(currentDraft);
      } catch (error) {
        if (hasErrorCode(error, 'stale_preview')) {
          await sendUpdate(currentDraft, {});
        }
        throw error;
      }
    });
  }

  return {
    task,
    upload,
    draft,
    unconfirmedUpdate,
    result,
    errorMessage,
    chooseFile,
    updateOptions,
    confirmImport,
  };
}
