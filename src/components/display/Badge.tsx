import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import {
  fonts,
  radius,
  spacing,
  type Status,
  type StatusAppearance,
  statuses,
  tones,
} from '../../theme';

export function Badge({ label, icon, tone }: StatusAppearance): ReactNode {
  const { text, tint } = tones[tone];
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={[styles.badge, isNarrow && styles.narrowBadge, { backgroundColor: tint }]}>
      <Icon name={icon} size={14} color={text} />
      <AppText
        variant="caption"
        color={text}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }: { status: Status }): ReactNode {
  return <Badge {...statuses[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  narrowBadge: { paddingHorizontal: spacing.sm },
  label: { fontFamily: fonts.semiBold },
  narrowLabel: { fontSize: 12 },
});
