import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import type { PageLayout } from '../labelFormats';

interface StartPositionProps {
  page: PageLayout;
  startPosition: number;
  labelCount: number;
  onChange: (startPosition: number) => void;
}

function describePosition(position: number, { columnCount }: PageLayout): string {
  return `Row ${Math.floor(position / columnCount) + 1}, column ${(position % columnCount) + 1}`;
}

/** Shows the number of the label that prints at `position`. A used position is dashed. */
function PositionCell({
  position,
  page,
  startPosition,
  labelCount,
  onChange,
}: StartPositionProps & { position: number }) {
  const colors = useColors();
  const labelNumber = position - startPosition + 1;
  const isStart = position === startPosition;
  const isPrinted = labelNumber >= 1 && labelNumber <= labelCount;
  const printedColor = isStart ? colors.accent : colors.soft.accent;

  return (
    <Touchable
      role="radio"
      aria-label={describePosition(position, page)}
      aria-checked={isStart}
      onPress={() => onChange(position)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.cell,
          position < startPosition
            ? [styles.usedCell, { borderColor: colors.silver }]
            : {
                backgroundColor: isPrinted ? printedColor : colors.surface,
                borderColor: colors.separator,
              },
        ]}
      >
        {isPrinted && (
          <Text variant="control" color={isStart ? 'onAccent' : 'accent'} isTabular>
            {labelNumber}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function SheetDrawing(props: StartPositionProps) {
  const { rowCount, columnCount } = props.page;
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      style={[styles.page, { backgroundColor: colors.background, borderColor: colors.separator }]}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <PositionCell
              key={columnIndex}
              position={rowIndex * columnCount + columnIndex}
              {...props}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Lets a partly used sheet go through the printer again. */
export function StartPositionRow(props: StartPositionProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Row
        title="Start at"
        value={describePosition(props.startPosition, props.page)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet
          title="Tap the first unused label"
          closeLabel="Done"
          onClose={() => setIsPickerOpen(false)}
        >
          <SheetDrawing {...props} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    marginHorizontal: SCREEN_MARGIN,
    borderWidth: 1,
    borderRadius: 4,
    paddingHorizontal: 6,
    paddingVertical: 14,
  },
  row: { flexDirection: 'row' },
  touchTarget: { flex: 1, height: MIN_TOUCH_SIZE, padding: 2 },
  cell: {
    flex: 1,
    borderWidth: 1,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  usedCell: { borderStyle: 'dashed', opacity: 0.5 },
});
