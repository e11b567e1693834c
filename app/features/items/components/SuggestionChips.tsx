import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@app/components/Chip';
import { ROW_PADDING } from '@app/theme/metrics';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  selected?: string;
  /** Keeps the chips on one line that scrolls sideways. */
  isSingleLine?: boolean;
  onSelect: (suggestion: string) => void;
}

/** One-tap values for the footer of a text field. */
export function SuggestionChips({
  suggestions,
  selected,
  isSingleLine,
  onSelect,
}: SuggestionChipsProps) {
  const chips = suggestions.map(suggestion => (
    <Chip
      key={suggestion}
      label={suggestion}
      variant={suggestion === selected ? 'filled' : 'soft'}
      onPress={() => onSelect(suggestion)}
    />
  ));
  return isSingleLine ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.container, styles.scrollView]}
      contentContainerStyle={styles.line}
    >
      {chips}
    </ScrollView>
  ) : (
    <View style={[styles.container, styles.wrapped]}>{chips}</View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 2, marginBottom: -3 },
  scrollView: { marginRight: -ROW_PADDING },
  line: { gap: 6, paddingRight: ROW_PADDING },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
