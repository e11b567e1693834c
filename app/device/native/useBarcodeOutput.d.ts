import type { CameraOutput } from 'react-native-vision-camera';

/**
 * Returns the camera output that passes each frame's barcode values to `onFrame`. Metro resolves
 * this module to its `.ios.ts` or `.android.ts` implementation.
 */
export function useBarcodeOutput(onFrame: (values: string[]) => void): CameraOutput;
