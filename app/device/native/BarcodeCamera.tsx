import { useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { BarcodeCameraProps } from '../types';
import { useBarcodeOutput } from './useBarcodeOutput';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function BarcodeCamera({ isActive, isTorchOn, onFrame }: BarcodeCameraProps) {
  const device = useCameraDevice('back');
  const barcodeOutput = useBarcodeOutput(onFrame);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const [isRunning, setIsRunning] = useState(false);

  if (!device) {
    return null;
  }

  // CameraX rejects a torch mode while the session is stopped, and stopping turns the torch off.
  const canSetTorchMode = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[barcodeOutput]}
      isActive={isActive && appState === 'active'}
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
