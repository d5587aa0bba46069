import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, sizes, spacing } from '../../theme';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input without a border. Its container shows the border and the focus state. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
