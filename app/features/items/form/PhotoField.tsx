import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/IconTile';
import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { useDevice } from '@app/device/DeviceContext';
import { ROW_THUMBNAIL_SIZE } from '@app/theme/metrics';

import type { PhotoDraft } from './usePhotoDraft';

type PhotoSource = 'camera' | 'gallery';

export function PhotoField({ photo: { uri, setUri } }: { photo: PhotoDraft }) {
  const { pickers, system } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setIsSheetOpen(false);
    const result = await pickers.pickPhoto(source);
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status === 'picked') {
      setUri(result.uri);
    }
  }

  return (
    <>
      <Row
        title={uri ? 'Change photo' : 'Add photo'}
        titleVariant="bodyMedium"
        titleColor="accent"
        leading={
          uri ? (
            <Image aria-hidden source={{ uri }} resizeMethod="resize" style={styles.preview} />
          ) : (
            <IconTile icon="camera-plus-outline" size={ROW_THUMBNAIL_SIZE} />
          )
        }
        action={
          uri && (
            <IconButton
              icon="trash-can-outline"
              label="Remove photo"
              color="secondaryText"
              onPress={() => setUri(null)}
            />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {deniedSource && (
        <Row
          title={deniedSource === 'camera' ? 'Camera access is off' : 'Photo access is off'}
          titleVariant="bodyMedium"
          detail="You can save the item without a photo."
          leading={<IconTile icon="camera-off-outline" tone="warning" />}
          onPress={() => system.openSettings()}
        >
          <Text variant="detailMedium" color="accent">
            Open Settings
          </Text>
        </Row>
      )}
      {isSheetOpen && (
        <Sheet title="Photo" onClose={() => setIsSheetOpen(false)}>
          <Row
            title="Take photo"
            leading={<IconTile icon="camera-outline" />}
            onPress={() => pickPhoto('camera')}
          />
          <Row
            title="Choose from gallery"
            leading={<IconTile icon="image-outline" />}
            onPress={() => pickPhoto('gallery')}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: ROW_THUMBNAIL_SIZE, height: ROW_THUMBNAIL_SIZE, borderRadius: 10 },
});
