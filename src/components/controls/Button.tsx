import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { useDialogStore } from '../../context/dialogStore';
import { colors, type IconName, radius, sizes, spacing, tones } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.textInverse },
  secondary: { backgroundColor: colors.primaryTint, color: colors.primary },
  danger: { backgroundColor: colors.danger, color: colors.textInverse },
  dangerSecondary: { backgroundColor: tones.danger.tint, color: tones.danger.text },
  text: { backgroundColor: colors.transparent, color: colors.primary },
  dangerText: { backgroundColor: colors.transparent, color: colors.danger },
};
const DISABLED_VARIANT = { backgroundColor: tones.neutral.tint, color: colors.textSecondary };

type Props = {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the remaining width of a row. */
  isFlexible?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading,
  isDisabled,
  isFlexible,
}: Props): ReactNode {
  const { backgroundColor, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  // An action that waits for its confirmation dialog has no work in progress.
  const hasSpinner = useDialogStore(({ dialog }) => !!isLoading && dialog === null);
  return (
    <Touchable
      aria-label={label}
      aria-busy={hasSpinner}
      disabled={isLoading || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor },
        (variant === 'text' || variant === 'dangerText') && styles.text,
        isFlexible && styles.flexible,
      ]}
    >
      {hasSpinner ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    backgroundColor: colors.transparent,
  },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
