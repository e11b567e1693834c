import type { Pickers } from '@app/device/types';

import { previewControls } from '../controls';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const pickers: Pickers = {
  async pickPhoto(source) {
    if (
      previewControls.isEnabled(source === 'camera' ? 'isCameraDenied' : 'isPhotoLibraryDenied')
    ) {
      return { status: 'denied' };
    }
    const file = await chooseFile('image/*');
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  },
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.xlsx');
    return file
      ? { uri: URL.createObjectURL(file), name: file.name, type: file.type, byteCount: file.size }
      : null;
  },
};
