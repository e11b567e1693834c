import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, GROUP_SPACING, ROW_PADDING, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Text } from './Text';

interface GroupLabelProps {
  label: string;
  /** Shown opposite the label. */
  note?: string;
}

export function GroupLabel({ label, note }: GroupLabelProps) {
  return (
    <View style={styles.labelRow}>
      <Text role="heading" variant="groupLabel" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      {note ? (
        <Text variant="groupLabel" color="secondaryText">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface GroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A slice of a group, for virtualised lists, which render one row at a time. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps) {
  const backgroundColor = useColors().surface;
  return (
    <View
      style={[styles.cell, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}
    >
      {/* Every row draws a hairline along its top edge; this clips that of the first. */}
      <View style={isFirst && styles.firstContent}>{children}</View>
    </View>
  );
}

interface GroupProps extends Partial<GroupLabelProps> {
  footer?: string;
  children: ReactNode;
}

/** An inset card of rows. */
export function Group({ label, note, footer, children }: GroupProps) {
  return (
    <View>
      {label ? <GroupLabel label={label} note={note} /> : null}
      <GroupCell isFirst isLast>
        {children}
      </GroupCell>
      {footer ? (
        <Text variant="detail" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    gap: 12,
    marginHorizontal: SCREEN_MARGIN + ROW_PADDING,
    marginBottom: 6,
  },
  label: { flex: 1 },
  cell: { marginHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
  first: { borderTopLeftRadius: GROUP_RADIUS, borderTopRightRadius: GROUP_RADIUS },
  firstContent: { marginTop: -StyleSheet.hairlineWidth },
  last: {
    borderBottomLeftRadius: GROUP_RADIUS,
    borderBottomRightRadius: GROUP_RADIUS,
    marginBottom: GROUP_SPACING,
  },
  footer: {
    marginHorizontal: SCREEN_MARGIN + ROW_PADDING,
    marginTop: 8 - GROUP_SPACING,
    marginBottom: GROUP_SPACING,
  },
});
