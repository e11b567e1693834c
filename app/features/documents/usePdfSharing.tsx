import { type ReactNode, useEffect, useRef, useState } from 'react';

import { Button } from '@app/components/Button';
import { Dialog } from '@app/components/overlays/Dialog';
import { ProgressBar } from '@app/components/ProgressBar';
import { useDevice } from '@app/device/DeviceContext';
import { formatCount, formatInteger } from '@app/domain/format';

import { type PagedDocument, type PdfProgress, sharePagedPdf } from './sharePagedPdf';

interface PdfSharing {
  sharePdf: (pagedDocument: PagedDocument) => Promise<void>;
  /** The screen renders this. It shows a long document's progress, with Cancel. */
  progressDialog: ReactNode;
}

export function usePdfSharing(): PdfSharing {
  const device = useDevice();
  const [progress, setProgress] = useState<PdfProgress | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function sharePdf(pagedDocument: PagedDocument): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    return sharePagedPdf(device, pagedDocument, { onProgress: setProgress, signal });
  }

  function cancelSharing(): void {
    abortController.current?.abort();
    setProgress(null);
  }

  const progressDialog = progress && (
    <Dialog
      title="Making the PDF"
      message={`${formatInteger(progress.renderedPageCount)} of ${formatCount(progress.pageCount, 'page')}`}
      // A stray tap beside the dialog must not discard minutes of rendering.
      onDismiss={() => undefined}
    >
      <ProgressBar label="Pages made" fraction={progress.renderedPageCount / progress.pageCount} />
      <Button label="Cancel" variant="plain" onPress={cancelSharing} />
    </Dialog>
  );
  return { sharePdf, progressDialog };
}
