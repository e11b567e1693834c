import type { Device } from '../types';
import { createCamera } from './camera';
import { files } from './files';
import { haptics } from './haptics';
import { createNetwork } from './network';
import { pdf } from './pdf';
import { pickPhoto } from './pickPhoto';
import { pickSpreadsheet } from './pickSpreadsheet';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { system } from './system';
import { tokenStorage } from './tokenStorage';

export function createNativeDevice(): Device {
  const camera = createCamera();
  return {
    camera,
    files,
    haptics,
    network: createNetwork(),
    pdf,
    pickers: { pickPhoto: source => pickPhoto(source, camera), pickSpreadsheet },
    sharing,
    storage: createStorage(),
    system,
    tokenStorage,
  };
}
