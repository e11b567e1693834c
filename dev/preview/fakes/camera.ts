import { useEffect, useEffectEvent } from 'react';

import type { BarcodeCameraProps, Camera, CameraPermission } from '@app/device/types';

import { previewControls } from '../controls';

const FRAME_INTERVAL_MS = 33;

function BarcodeCamera({ isActive, onFrame }: BarcodeCameraProps): null {
  const deliverFrame = useEffectEvent(() => onFrame(previewControls.takeFrame()));
  useEffect(() => {
    if (isActive) {
      const timer = setInterval(deliverFrame, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isActive]);
  return null;
}

function getPermission(): CameraPermission {
  return previewControls.isEnabled('isCameraDenied') ? 'denied' : 'granted';
}

export const camera: Camera = {
  getPermission,
  requestPermission: async () => getPermission(),
  BarcodeCamera,
};
