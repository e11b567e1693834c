import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { Icon } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { generateNumber } from '@app/domain/items/generatedNumbers';
import type { TagField } from '@app/domain/items/tags';
import { BarcodeCapture } from '@app/features/scan/components/BarcodeCapture';

import { TagInput } from './TagInput';
import { useItemFormContext, useRevalidation } from './useItemFormContext';

/** `prefilledTag` comes from a scan, which cannot tell a barcode reader from an RFID reader. */
export function TagsSection({ prefilledTag }: { prefilledTag?: string }) {
  const { control, setValue } = useItemFormContext();
  const [barcodeId, rfidTagId] = useWatch({ control, name: ['barcodeId', 'rfidTagId'] });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useRevalidation('barcodeId', 'rfidTagId');
  const onlyTag = barcodeId && rfidTagId ? null : barcodeId || rfidTagId;

  function setTag(name: TagField, tag: string): void {
    // A field that kept the focus would append a reader's next tag to this one.
    Keyboard.dismiss();
    setValue(name, tag, { shouldDirty: true, shouldValidate: tag !== '' });
  }

  function swapTags(): void {
    setTag(barcodeId ? 'barcodeId' : 'rfidTagId', '');
    setTag(barcodeId ? 'rfidTagId' : 'barcodeId', barcodeId || rfidTagId);
  }

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return (
    <Group label="Tags" note="At least one">
      <TagInput
        name="barcodeId"
        label="Barcode ID"
        placeholder="Scan or type"
        accessory={<Chip label="Scan barcode" variant="soft" onPress={openCamera} />}
      />
      <TagInput name="rfidTagId" label="RFID tag ID" placeholder="Tap here, then read the tag" />
      {onlyTag === prefilledTag && (
        <Row
          title={barcodeId ? 'This is an RFID tag' : 'This is a barcode'}
          titleColor="accent"
          trailing={<Icon name="swap-vertical" size={20} color="accent" />}
          onPress={swapTags}
        />
      )}
      {barcodeId === '' && (
        <Row
          title="Generate barcode"
          titleColor="accent"
          trailing={<Icon name="barcode" size={20} color="accent" />}
          onPress={() => setTag('barcodeId', generateNumber())}
        />
      )}
      {isCameraOpen && (
        <BarcodeCapture
          onCapture={tag => setTag('barcodeId', tag)}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Group>
  );
}
