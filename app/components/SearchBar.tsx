import { StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchBarProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBar(props: SearchBarProps) {
  return (
    <View style={[styles.bar, { backgroundColor: useColors().fill }]}>
      <Icon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label="Search"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: GROUP_RADIUS,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
