import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

import { useDevice } from '@app/device/DeviceContext';
import type { CameraPermission } from '@app/device/types';

interface CameraAccess {
  permission: CameraPermission;
  isAppActive: boolean;
}

/** Asks for the camera on first use, and reads the permission again on focus and on foreground. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useDevice();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [appState, setAppState] = useState(() => AppState.currentState);

  useFocusEffect(
    useCallback(() => {
      const readAccess = (currentAppState = AppState.currentState) => {
        setAppState(currentAppState);
        setPermission(camera.getPermission());
      };
      readAccess();
      if (camera.getPermission() === 'undetermined') {
        camera.requestPermission().then(setPermission, () => setPermission('denied'));
      }
      const subscription = AppState.addEventListener('change', readAccess);
      return () => subscription.remove();
    }, [camera]),
  );

  return { permission, isAppActive: appState !== 'background' && appState !== 'inactive' };
}
