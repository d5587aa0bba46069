import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type IconName, radius, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

type Props = { icon: IconName; label: string; onPress(): unknown; isDisabled?: boolean };

export function AddTile({ icon, label, onPress, isDisabled }: Props): ReactNode {
  const color = isDisabled ? colors.textSecondary : colors.primary;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={26} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 96,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.chartSeries,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  disabled: { borderColor: colors.inputBorder, backgroundColor: colors.background },
  label: { textAlign: 'center' },
});
