import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'codabar',
  'code-39',
  'code-93',
  'code-128',
  'data-matrix',
  'ean-8',
  'ean-13',
  'itf',
  'qr-code',
  'upc-a',
  'upc-e',
];

export function useBarcodeOutput(onFrame: (values: string[]) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onFrame(barcodes.flatMap(barcode => barcode.rawValue ?? [])),
    // An error affects one frame; the scanner continues with the next.
    onError: error => console.warn('Barcode analysis failed', error),
  });
}
