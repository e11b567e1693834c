import { type ReactNode, useContext, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFocused } from '@react-navigation/native';

import { IconButton } from '@app/components/IconButton';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { Toast, useToast } from '@app/components/overlays/ToastProvider';
import { ScreenBannerContext } from '@app/components/screen/Screen';
import { ScreenHeader } from '@app/components/screen/ScreenHeader';
import { useDevice } from '@app/device/DeviceContext';
import { type Scan, scannedTagSchema } from '@app/domain/scanning/scans';
import { CAMERA_COLORS, type Colors, DARK_COLORS } from '@app/theme/colors';
import { ColorsContext } from '@app/theme/useColors';

import { useCameraAccess } from '../hooks/useCameraAccess';
import type { FeedbackKind } from '../hooks/useScanFeedback';
import { useTagRegistry } from '../hooks/useTagRegistry';
import { CameraBackdrop } from './CameraBackdrop';
import { CameraOffNotice } from './CameraOffNotice';
import { ReaderField } from './ReaderField';
import { Viewfinder } from './Viewfinder';

/** The part of the scanner that the viewfinder leaves free for a sheet. */
export const SHEET_AREA_HEIGHT = '42%';

// The dark theme's own surface would not stand out from the camera's picture.
const OVERLAY_COLORS: Colors = { ...DARK_COLORS, surface: DARK_COLORS.fill };

interface ScannerProps {
  title: string;
  hint?: string;
  onScan: (scan: Scan) => void;
  /** A button at the start of the header. */
  leading?: ReactNode;
  /** A control above the viewfinder. */
  accessory?: ReactNode;
  /** Controls at the bottom of the camera's picture. */
  footer?: ReactNode;
  /** A bottom sheet with the results. */
  sheet?: ReactNode;
  feedbackKind?: FeedbackKind;
  /** Stops the camera and releases the focus, while the screen shows a dialog. */
  isPaused?: boolean;
}

/** A full-screen surface that takes tags from the camera, from a reader and by hand. */
export function Scanner({
  title,
  hint = 'Point at a barcode, or use your reader',
  onScan,
  leading,
  accessory,
  footer,
  sheet,
  feedbackKind,
  isPaused,
}: ScannerProps) {
  const { haptics } = useDevice();
  const showToast = useToast();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const registry = useTagRegistry();
  const isFocused = useIsFocused();
  const { permission, isAppActive } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isListening = isFocused && !isPaused && !isTyping;

  function handleScan(scan: Scan): void {
    if (scannedTagSchema.safeParse(scan.tag).success) {
      onScan(scan);
    } else {
      haptics.triggerFeedback('error');
      showToast('This code is too long to be a tag.');
    }
  }

  const actions = (
    <>
      <IconButton
        icon="keyboard-outline"
        label="Type a tag"
        color="text"
        onPress={() => setIsTyping(true)}
      />
      {permission === 'granted' && (
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          color={isTorchOn ? 'gold' : 'text'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </>
  );

  return (
    <View style={styles.scanner}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <CameraBackdrop
        isPermitted={permission === 'granted'}
        isActive={isListening && isAppActive}
        isTorchOn={isTorchOn}
        onScan={handleScan}
      />
      <ColorsContext value={OVERLAY_COLORS}>
        <View style={{ paddingTop: insets.top }}>
          <ScreenHeader leading={leading} title={title} actions={actions} />
          {banner}
          {isListening && <ReaderField registry={registry} onScan={handleScan} />}
          <View style={styles.accessory}>{accessory}</View>
        </View>
        {permission === 'denied' ? (
          <CameraOffNotice />
        ) : (
          <Viewfinder hint={hint} feedbackKind={feedbackKind} />
        )}
        <View style={[styles.footer, Boolean(sheet || footer) && styles.sheetArea]}>{footer}</View>
      </ColorsContext>
      {sheet}
      <ColorsContext value={OVERLAY_COLORS}>
        <View style={styles.toastArea}>{isFocused && <Toast />}</View>
      </ColorsContext>
      {isTyping && (
        <PromptDialog
          title="Type a tag"
          label="Barcode or RFID tag"
          inputProps={{ autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false }}
          schema={scannedTagSchema}
          submitLabel="Use this tag"
          onSubmit={tag => onScan({ source: 'typed', tag })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, overflow: 'hidden', backgroundColor: CAMERA_COLORS.background },
  accessory: { alignItems: 'center' },
  footer: { minHeight: '34%', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheetArea: { minHeight: SHEET_AREA_HEIGHT },
  toastArea: { position: 'absolute', left: 0, right: 0, bottom: SHEET_AREA_HEIGHT },
});
