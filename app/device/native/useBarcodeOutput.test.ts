import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { renderHook } from '@testing-library/react-native';

import { useBarcodeOutput as useAndroidOutput } from './useBarcodeOutput.android';
import { useBarcodeOutput as useIosOutput } from './useBarcodeOutput.ios';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function getFirstOptions(hook: unknown) {
  return (hook as jest.Mock).mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

it('omits barcodes without a value on Android', () => {
  const onFrame = jest.fn();
  renderHook(() => useAndroidOutput(onFrame));

  getFirstOptions(useBarcodeScannerOutput).onBarcodeScanned([{ rawValue: 'B100' }, {}]);

  expect(onFrame).toHaveBeenCalledWith(['B100']);
});

it('omits barcodes without a value on iOS', () => {
  const onFrame = jest.fn();
  renderHook(() => useIosOutput(onFrame));

  getFirstOptions(useObjectOutput).onObjectsScanned([{ value: 'B100' }, { value: undefined }]);

  expect(onFrame).toHaveBeenCalledWith(['B100']);
});

it('calls the latest onFrame through the first native callback on iOS', () => {
  const latestOnFrame = jest.fn();
  const { rerender } = renderHook(useIosOutput, { initialProps: jest.fn() });

  rerender(latestOnFrame);
  getFirstOptions(useObjectOutput).onObjectsScanned([]);

  expect(latestOnFrame).toHaveBeenCalledWith([]);
});
