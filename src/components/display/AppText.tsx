import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, type TextVariant, typography } from '../../theme';

type Props = TextProps & { variant?: TextVariant; color?: string };

export function AppText({
  variant = 'body',
  color = colors.textPrimary,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  );
}
