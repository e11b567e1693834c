import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { TextButton } from '@app/components/TextButton';
import { useDevice } from '@app/device/DeviceContext';
import type { Scan } from '@app/domain/scanning/scans';

import { useBackButton } from '../hooks/useBackButton';
import { Scanner } from './Scanner';

const TITLE = 'Scan barcode';

interface BarcodeCaptureProps {
  /** Receives the first tag, normalised. `onClose` is called after it. */
  onCapture: (tag: string) => void;
  onClose: () => void;
}

/** Covers the screen to read one barcode. Open for as long as it is mounted. */
export function BarcodeCapture({ onCapture, onClose }: BarcodeCaptureProps) {
  const { haptics } = useDevice();
  const isCaptured = useRef(false);
  useBackButton(onClose);

  function captureTag({ tag }: Scan): void {
    if (!isCaptured.current) {
      isCaptured.current = true;
      haptics.triggerFeedback('success');
      onCapture(tag);
      onClose();
    }
  }

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={TITLE} style={StyleSheet.absoluteFill}>
        <Scanner
          title={TITLE}
          hint="Point at the barcode on the label"
          leading={<TextButton label="Cancel" color="text" onPress={onClose} />}
          onScan={captureTag}
        />
      </View>
    </Portal>
  );
}
