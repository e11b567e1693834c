import { StyleSheet, View } from 'react-native';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { getDefaultTagField, type Scan } from '@app/domain/scanning/scans';
import { SCREEN_MARGIN } from '@app/theme/metrics';

import { useBackButton } from '../hooks/useBackButton';
import { ScanSheet } from './ScanSheet';

interface UnregisteredTagSheetProps {
  scan: Scan;
  onClose: () => void;
}

export function UnregisteredTagSheet({ scan, onClose }: UnregisteredTagSheetProps) {
  const navigation = useNavigation();
  const prefilledTag = { field: getDefaultTagField(scan), tag: scan.tag };
  useBackButton(onClose);

  return (
    <ScanSheet enablePanDownToClose onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="always">
        <View style={styles.summary}>
          <IconTile icon="tag-off-outline" tone="warning" size={52} />
          <Text role="heading" variant="heading" isCentered style={styles.title}>
            Tag not registered
          </Text>
          <Text color="secondaryText" isCentered style={styles.message}>
            No item has the tag <Text variant="bodyStrong">{scan.tag}</Text>.
          </Text>
        </View>
        <ButtonStack>
          <Button
            label="Add item with this tag"
            icon="plus"
            onPress={() => navigation.navigate('ItemForm', { mode: 'create', prefilledTag })}
          />
          <Button
            label="Attach to existing item"
            icon="link-variant"
            variant="soft"
            onPress={() => navigation.navigate('AttachTag', prefilledTag)}
          />
        </ButtonStack>
        <View style={styles.closeButton}>
          <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
        </View>
      </BottomSheetScrollView>
    </ScanSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  title: { marginTop: 12 },
  message: { alignSelf: 'stretch', marginTop: 4, marginBottom: 22 },
  closeButton: { position: 'absolute', top: 0, right: 6 },
});
