import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { FadeInView, SlideInView } from './transitions';

export const SHEET_RADIUS = 20;
const SLIDE_DISTANCE = 240;

interface SheetProps {
  title: string;
  closeLabel?: string;
  onClose: () => void;
  /** Usually `Row`s or `ChoiceRow`s. */
  children: ReactNode;
}

/** A menu or a list of choices at the bottom of the screen. Open for as long as it is mounted. */
export function Sheet({ title, closeLabel = 'Cancel', onClose, children }: SheetProps) {
  const backgroundColor = useColors().surface;
  const paddingBottom = useSafeAreaInsets().bottom + 12;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <FadeInView>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel="Close"
          style={styles.container}
          contentContainerStyle={styles.corners}
        >
          <SlideInView
            role="dialog"
            aria-label={title}
            distance={SLIDE_DISTANCE}
            style={[styles.sheet, styles.corners, { backgroundColor }]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <TextButton label={closeLabel} onPress={onClose} />
            </View>
            <ScrollView contentContainerStyle={{ paddingBottom }}>{children}</ScrollView>
          </SlideInView>
        </Modal>
      </FadeInView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', marginBottom: 0 },
  corners: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  sheet: { maxHeight: 520 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN, padding: 8 },
  title: { flex: 1 },
});
