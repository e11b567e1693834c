import { useCallback, useEffect, useRef } from 'react';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would recreate the output. AVFoundation reports UPC-A as EAN-13.
const BARCODE_TYPES: ScannedObjectType[] = [
  'codabar',
  'code-39',
  'code-93',
  'code-128',
  'data-matrix',
  'ean-8',
  'ean-13',
  'interleaved-2-of-5',
  'itf-14',
  'qr',
  'upc-e',
];

export function useBarcodeOutput(onFrame: (values: string[]) => void): CameraOutput {
  const onFrameRef = useRef(onFrame);
  useEffect(() => {
    onFrameRef.current = onFrame;
  });

  // The library replaces its callback without locking the capture queue, so ours never changes.
  const onObjectsScanned = useCallback((objects: ScannedObject[]) => {
    onFrameRef.current(objects.filter(isScannedCode).flatMap(code => code.value ?? []));
  }, []);

  return useObjectOutput({ types: BARCODE_TYPES, onObjectsScanned });
}
