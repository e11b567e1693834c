import { StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.control, { backgroundColor: colors.fill }]}>
      {segments.map(segment => (
        <Touchable
          key={segment.value}
          role="tab"
          aria-selected={segment.value === value}
          onPress={() => onChange(segment.value)}
          style={styles.touchTarget}
        >
          <View
            style={[styles.segment, segment.value === value && { backgroundColor: colors.surface }]}
          >
            <Text variant="control" isCentered isTabular>
              {segment.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 16,
    borderRadius: GROUP_RADIUS,
  },
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: GROUP_RADIUS - 3,
    paddingHorizontal: 4,
  },
});
