import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../display/Icon';

export function FloatingButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="add" size={30} color={colors.textInverse} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
