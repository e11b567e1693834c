import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../types';
import { BarcodeCamera } from './BarcodeCamera';

export function createCamera(): Camera {
  // Android still reports `not-determined` after the first denial, which would prompt again.
  let wasRequestDenied = false;

  return {
    BarcodeCamera,

    getPermission() {
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'authorized') {
        return 'granted';
      }
      return status === 'not-determined' && !wasRequestDenied ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      wasRequestDenied = !(await VisionCamera.requestCameraPermission());
      return wasRequestDenied ? 'denied' : 'granted';
    },
  };
}
