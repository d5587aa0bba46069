import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radius } from '../../theme';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="heading"
        color={colors.primaryDark}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.56 }}
      >
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
});
