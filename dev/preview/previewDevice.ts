import type { Device } from '@app/device/types';

import { previewControls } from './controls';
import { camera } from './fakes/camera';
import { fetchBlob, files, writeBlob } from './fakes/files';
import { network } from './fakes/network';
import { pickers } from './fakes/pickers';
import { storage, tokenStorage } from './fakes/storage';

async function downloadUri(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const previewDevice: Device = {
  camera,
  files,
  network,
  pickers,
  storage,
  tokenStorage,
  haptics: { triggerFeedback: kind => console.debug(`Haptic feedback: ${kind}`) },
  pdf: {
    async renderPdf(request, path) {
      const pdf = await fetchBlob('/preview/pdf', {
        method: 'POST',
        body: JSON.stringify(request),
      });
      return writeBlob(pdf, path);
    },
  },
  sharing: {
    shareFile: ({ uri, name }) => downloadUri(uri, name),
    shareText: text => downloadUri(URL.createObjectURL(new Blob([text])), 'message.txt'),
  },
  system: {
    // Stands for a user who grants the permissions in the phone's settings and comes back.
    async openSettings() {
      previewControls.changeSettings({ isCameraDenied: false, isPhotoLibraryDenied: false });
      document.dispatchEvent(new Event('visibilitychange'));
    },
  },
};
