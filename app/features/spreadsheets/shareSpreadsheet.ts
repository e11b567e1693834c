import dayjs from 'dayjs';

import { createAuthorizationHeader, TRANSFER_TIMEOUT_MS } from '@app/api/client';
import type { ExportStockData, GetImportTemplateData } from '@app/api/generated';
import { UserFacingError } from '@app/domain/errors';
import type { Workspace } from '@app/sync/Workspace';

export type FileFormat = NonNullable<NonNullable<ExportStockData['query']>['format']>;

const DOWNLOAD_DIRECTORY = 'cache/spreadsheets';
const MIME_TYPES: Record<FileFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Downloads straight to a file. The generated functions would hold the content in memory. */
async function shareDownload(
  { context }: Workspace,
  route: (ExportStockData | GetImportTemplateData)['url'],
  fileStem: string,
  format: FileFormat,
): Promise<void> {
  const { client, device, serverUrl, storeId } = context;
  const name = `${fileStem}.${format}`;
  const path = { store_id: storeId };
  const request = {
    url: client.buildUrl({ baseURL: serverUrl, url: route, path, query: { format } }),
    headers: createAuthorizationHeader(context.getToken()),
    timeoutMs: TRANSFER_TIMEOUT_MS,
  };

  // Export names carry the date, so earlier files would accumulate.
  await device.files.deletePath(DOWNLOAD_DIRECTORY);
  const uri = await device.files
    .downloadFile(request, `${DOWNLOAD_DIRECTORY}/${name}`)
    .catch(() => {
      throw new UserFacingError('The file didn’t download. Check your connection and try again.');
    });
  await device.sharing.shareFile({ uri, name, type: MIME_TYPES[format] });
}

export async function shareStockExport(workspace: Workspace, format: FileFormat): Promise<void> {
  // The file must include this phone's queued changes.
  await workspace.syncNow();
  const fileStem = `stock-${dayjs().format('YYYY-MM-DD')}`;
  await shareDownload(workspace, '/stores/{store_id}/export', fileStem, format);
}

export function shareImportTemplate(workspace: Workspace): Promise<void> {
  return shareDownload(workspace, '/stores/{store_id}/import-template', 'stock-template', 'xlsx');
}
