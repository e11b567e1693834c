import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomSheet, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { SCREEN_MARGIN } from '@app/theme/metrics';

import { SHEET_AREA_HEIGHT } from './Scanner';
import { ScanSheet, SheetHandle } from './ScanSheet';

const SNAP_POINTS = [SHEET_AREA_HEIGHT, '100%'];

/** Does by a tap what dragging does, which a screen reader's user cannot do. */
function ResizeHandle() {
  const { animatedIndex, collapse, expand } = useBottomSheet();
  return (
    <Touchable
      aria-label="Expand or collapse the list"
      hitSlop={{ bottom: 24 }}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
    >
      <SheetHandle />
    </Touchable>
  );
}

interface ResultsSheetProps<Result> extends Pick<
  FlashListProps<Result>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  header: ReactNode;
  emptyMessage: string;
}

/** A total and a list of scans, newest first. The user drags it up to see more. */
export function ResultsSheet<Result>({
  header,
  emptyMessage,
  ...listProps
}: ResultsSheetProps<Result>) {
  const SheetScrollView = useBottomSheetScrollableCreator();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <ScanSheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      animateOnMount={false}
      handleComponent={ResizeHandle}
    >
      <View style={styles.header}>{header}</View>
      <View style={styles.list}>
        <FlashList
          renderScrollComponent={SheetScrollView}
          maintainVisibleContentPosition={{ disabled: true }}
          // The reader's field has the focus, and by default a tap would only blur it.
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.listContent, { paddingBottom }]}
          ListEmptyComponent={
            <Text color="secondaryText" isCentered style={styles.emptyMessage}>
              {emptyMessage}
            </Text>
          }
          {...listProps}
        />
      </View>
    </ScanSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 2, paddingBottom: 10 },
  list: { flex: 1 },
  // Clips the hairline above the first row.
  listContent: { marginTop: -StyleSheet.hairlineWidth },
  emptyMessage: { paddingHorizontal: 40, paddingTop: 40 },
});
