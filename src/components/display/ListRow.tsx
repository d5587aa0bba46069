import type { ReactNode } from 'react';
import { type AccessibilityState, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Stack';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  accessibilityState?: AccessibilityState;
  onPress?(): void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessibilityState,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <Column gap={0} isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable accessibilityState={accessibilityState} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeTouchTarget,
    paddingVertical: spacing.md,
  },
});
