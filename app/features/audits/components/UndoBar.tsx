import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { getLineTitle } from '@app/domain/audits/lineNotes';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import type { LastEntry } from '../hooks/useManualCounting';

interface UndoBarProps {
  lastEntry: LastEntry;
  onUndo: () => Promise<void>;
}

/** Confirms the last entry made by hand, whose line may have left the tab. */
export function UndoBar({ lastEntry, onUndo }: UndoBarProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(lastEntry.outcome);
  }, [lastEntry]);

  return (
    <View style={[styles.bar, { backgroundColor: useColors().soft.accent }]}>
      <View accessible style={styles.message}>
        <Text variant="control">{lastEntry.outcome}</Text>
        <Text variant="detail" color="secondaryText" numberOfLines={1}>
          {getLineTitle(lastEntry.line)}
        </Text>
      </View>
      {lastEntry.inverse && <TextButton label="Undo" isEmphasized onPress={onUndo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flex: 1, paddingVertical: 8 },
});
