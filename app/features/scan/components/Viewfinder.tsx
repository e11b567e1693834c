import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import type { ColorName } from '@app/theme/colors';
import { SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { useIsShorterThan } from '../hooks/useIsShorterThan';
import type { FeedbackKind } from '../hooks/useScanFeedback';

// Below this height the hint would leave no room for the frame.
const MIN_HEIGHT_WITH_HINT = 160;

const FEEDBACK_COLORS: Record<FeedbackKind, ColorName> = {
  success: 'success',
  warning: 'warning',
  error: 'danger',
};

interface ViewfinderProps {
  hint: string;
  feedbackKind?: FeedbackKind;
}

export function Viewfinder({ hint, feedbackKind }: ViewfinderProps) {
  const colors = useColors();
  const borderColor = colors[feedbackKind ? FEEDBACK_COLORS[feedbackKind] : 'text'];
  const [isCompact, handleLayout] = useIsShorterThan(MIN_HEIGHT_WITH_HINT);
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.frame, { borderColor }]} />
      {!isCompact && (
        <View style={[styles.hint, { backgroundColor: colors.backdrop }]}>
          <Text variant="control" isCentered>
            {hint}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
    gap: 14,
    overflow: 'hidden',
    // The camera below takes taps to focus and pinches to zoom.
    pointerEvents: 'none',
  },
  frame: { width: '78%', height: 160, flexShrink: 1, borderRadius: 22, borderWidth: 3 },
  hint: { borderRadius: 16, paddingHorizontal: 14, paddingVertical: 7 },
});
