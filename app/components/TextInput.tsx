import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { TEXT_VARIANTS } from '@app/theme/typography';
import { useColors } from '@app/theme/useColors';

import { MAX_FONT_SCALE } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  // No line height: iOS draws a single-line input's text off centre when it has one.
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingVertical: 0 },
});
