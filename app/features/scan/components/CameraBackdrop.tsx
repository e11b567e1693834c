import { useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useIsFocused } from '@react-navigation/native';

import { useDevice } from '@app/device/DeviceContext';
import { CameraFrameFilter } from '@app/domain/scanning/CameraFrameFilter';
import type { Scan } from '@app/domain/scanning/scans';
import { CAMERA_COLORS } from '@app/theme/colors';

/** Darkens the edges of the camera's picture, where the controls are. */
function Vignette() {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.vignette]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={36} r={52} gradientUnits="userSpaceOnUse">
            <Stop offset={0.1} stopColor={CAMERA_COLORS.background} stopOpacity={0} />
            <Stop offset={0.6} stopColor={CAMERA_COLORS.background} stopOpacity={0.65} />
            <Stop offset={1} stopColor={CAMERA_COLORS.background} stopOpacity={0.9} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const VIGNETTE = <Vignette />;

interface CameraBackdropProps {
  isPermitted: boolean;
  isActive: boolean;
  isTorchOn: boolean;
  onScan: (scan: Scan) => void;
}

/** Fills its parent with the camera's picture, and reports each barcode that comes into view. */
export function CameraBackdrop({ isPermitted, isActive, isTorchOn, onScan }: CameraBackdropProps) {
  const { BarcodeCamera } = useDevice().camera;
  const [filter] = useState(() => new CameraFrameFilter());
  // On Android, configuring a camera unbinds every other mounted one, which then never restarts.
  const isCameraMounted = useIsFocused() && isPermitted;
  const isScanning = isCameraMounted && isActive;

  useEffect(() => (isScanning ? filter.startTimer() : undefined), [filter, isScanning]);

  function handleFrame(values: string[]): void {
    // A camera that is stopping still delivers a few frames.
    if (isScanning) {
      filter.filterFrame(values).forEach(tag => onScan({ source: 'camera', tag }));
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, isPermitted && styles.glow]}>
      {isCameraMounted && (
        <BarcodeCamera isActive={isActive} isTorchOn={isTorchOn} onFrame={handleFrame} />
      )}
      {VIGNETTE}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { backgroundColor: CAMERA_COLORS.glow },
  vignette: { pointerEvents: 'none' },
});
