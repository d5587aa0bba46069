import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { colors, radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Stack';

type Props = {
  label: string;
  isSelected: boolean;
  onPress(): void;
  count?: number;
  /** The chip opens a sheet of options. */
  hasMenu?: boolean;
};

export function Chip({ label, isSelected, onPress, count, hasMenu }: Props): ReactNode {
  const color = isSelected ? colors.textInverse : colors.textPrimary;
  return (
    <Touchable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Row gap={6} style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="label" color={color}>
            {formatNumber(count)}
          </AppText>
        )}
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends across the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { paddingVertical: spacing.xs },
  chip: {
    minHeight: 40,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { maxWidth: 220 },
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
