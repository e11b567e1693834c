import { useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, type CameraDevice, useCameraDevice } from 'react-native-vision-camera';
import { useKeepAwake } from '@sayem314/react-native-keep-awake';

import type { BarcodeCameraProps } from '../types';
import { useBarcodeOutput } from './useBarcodeOutput';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

interface CameraSessionProps extends Omit<BarcodeCameraProps, 'isActive'> {
  device: CameraDevice;
}

function CameraSession({ device, isTorchOn, onFrame }: CameraSessionProps) {
  // Counting with the camera involves no touches, so the phone would lock itself.
  useKeepAwake();
  const barcodeOutput = useBarcodeOutput(onFrame);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const [isRunning, setIsRunning] = useState(false);

  // CameraX rejects a torch mode while the session is stopped, and stopping turns the torch off.
  const canSetTorchMode = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[barcodeOutput]}
      isActive={appState === 'active'}
      torchMode={canSetTorchMode ? torchMode : undefined}
      orientationSource="interface"
      // Zoom enlarges a small label that must stay beyond the lens's minimum focus distance.
      enableNativeZoomGesture
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
    />
  );
}

/**
 * Mounts a session only while `isActive`. On Android, configuring or closing a session unbinds
 * every other one, so a session that stayed mounted below another scanner could never restart.
 */
export function BarcodeCamera({ isActive, ...sessionProps }: BarcodeCameraProps) {
  const device = useCameraDevice('back');
  return isActive && device ? <CameraSession device={device} {...sessionProps} /> : null;
}
