import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { useDevice } from '@app/device/DeviceContext';
import { SCREEN_MARGIN } from '@app/theme/metrics';

export function CameraOffNotice() {
  const { system } = useDevice();
  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
      <IconTile icon="camera-off-outline" tone="silver" size={52} />
      <Text role="heading" variant="heading" isCentered>
        Camera access is off
      </Text>
      <Text color="secondaryText" isCentered>
        Your reader still works.
      </Text>
      <Button
        label="Open Settings"
        variant="soft"
        onPress={() => system.openSettings()}
        style={styles.button}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
    gap: 8,
  },
  button: { marginTop: 8, paddingHorizontal: 28 },
});
