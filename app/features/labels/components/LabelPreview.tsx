import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { formatFraction, joinDetails } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';

import { drawLabel } from '../drawLabel';
import type { Symbology } from '../encodeTag';
import type { LabelSettings } from '../labelSettings';
import { LabelPicture } from './LabelPicture';

const SYMBOLOGY_NAMES: Record<Symbology, string> = {
  code128: 'Code 128',
  datamatrix: 'Data Matrix',
};

interface LabelPreviewProps {
  items: readonly Item[];
  settings: LabelSettings;
}

/** Shows the labels of `items` one at a time. */
export function LabelPreview({ items, settings }: LabelPreviewProps) {
  const currencyNote = useAppSelector(selectCurrencyNote);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = Math.min(requestedIndex, items.length - 1);
  const item = items[index];
  const drawing = useMemo(
    () => item && drawLabel(item, settings, currencyNote),
    [item, settings, currencyNote],
  );
  if (!item || !drawing) {
    return null;
  }

  const hasSeveral = items.length > 1;
  return (
    <Group>
      <LabelPicture drawing={drawing} settings={settings} />
      <View style={styles.pager}>
        {hasSeveral && (
          <IconButton
            icon="chevron-left"
            label="Previous label"
            isDisabled={index === 0}
            onPress={() => setRequestedIndex(index - 1)}
          />
        )}
        <View style={styles.caption}>
          <Text variant="bodyStrong" isCentered numberOfLines={1}>
            {item.name}
          </Text>
          <Text variant="detail" color="secondaryText" isCentered>
            {joinDetails(
              hasSeveral && formatFraction(index + 1, items.length),
              SYMBOLOGY_NAMES[drawing.symbology],
            )}
          </Text>
        </View>
        {hasSeveral && (
          <IconButton
            icon="chevron-right"
            label="Next label"
            isDisabled={index === items.length - 1}
            onPress={() => setRequestedIndex(index + 1)}
          />
        )}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  caption: { flex: 1, paddingHorizontal: 8 },
});
