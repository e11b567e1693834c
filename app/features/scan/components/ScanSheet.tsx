import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';

import { SHEET_RADIUS } from '@app/components/overlays/Sheet';
import { useColors } from '@app/theme/useColors';

// Keeps the scanner's header visible above an expanded sheet.
const TOP_MARGIN = 56;

export function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: useColors().separator }]} />
    </View>
  );
}

/** A draggable sheet over the scanner, which keeps scanning behind it. */
export function ScanSheet(props: BottomSheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      // By default a screen reader would see the sheet and its content as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      topInset={insets.top + TOP_MARGIN}
      style={[styles.sheet, { backgroundColor: colors.surface, outlineColor: colors.separator }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    outlineStyle: 'solid',
    outlineWidth: StyleSheet.hairlineWidth,
  },
  handle: { alignItems: 'center', paddingVertical: 8 },
  indicator: { width: 36, height: 5, borderRadius: 3 },
});
