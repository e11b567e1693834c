import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { Pickers } from '../types';
import { getByteCount, movePickedFile } from './files';

// Some document providers label a CSV file as plain text or as legacy Excel.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

// A provider's display name can be absent or contain "/", so the copy does not use it.
const LOCAL_COPY_NAME = 'spreadsheet';

async function pickDocument() {
  try {
    const [pickedDocument] = await pick({ type: SPREADSHEET_TYPES });
    return pickedDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const pickSpreadsheet: Pickers['pickSpreadsheet'] = async () => {
  const pickedDocument = await pickDocument();
  if (!pickedDocument) {
    return null;
  }

  // Access to the picked URI is temporary.
  const [copy] = await keepLocalCopy({
    files: [{ uri: pickedDocument.uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${pickedDocument.uri} failed: ${copy.copyError}`);
  }
  const uri = await movePickedFile(copy.localUri);
  return {
    uri,
    name: pickedDocument.name ?? LOCAL_COPY_NAME,
    type: pickedDocument.type ?? 'application/octet-stream',
    byteCount: await getByteCount(uri),
  };
};
