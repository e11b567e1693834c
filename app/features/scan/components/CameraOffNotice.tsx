import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { useDevice } from '@app/device/DeviceContext';
import { SCREEN_MARGIN } from '@app/theme/metrics';

import { useIsShorterThan } from '../hooks/useIsShorterThan';

// Below this height the icon and the large title would push the button out of sight.
const MIN_FULL_HEIGHT = 280;

export function CameraOffNotice() {
  const { system } = useDevice();
  const [isCompact, handleLayout] = useIsShorterThan(MIN_FULL_HEIGHT);
  return (
    <ScrollView
      onLayout={handleLayout}
      style={styles.container}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {!isCompact && <IconTile icon="camera-off-outline" tone="silver" size={52} />}
      <Text role="heading" variant={isCompact ? 'title' : 'heading'} isCentered>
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
  container: { flex: 1 },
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
