import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, radius, sizes, spacing } from '../../theme';
import type { ChartSegment } from '../../utils/chartSegments';
import { formatNumber } from '../../utils/numbers';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Stack';

export type LegendItem = ChartSegment & {
  /** The value with its noun, such as `3 jobs`, for screen readers. */
  valueText: string;
  detail?: string;
  onPress(): void;
};

/** The text equivalent of a chart: a column beside `chart`, or two columns without one. */
export function ChartLegend({
  items,
  chart,
}: {
  items: LegendItem[];
  chart?: ReactNode;
}): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const width = chart || isNarrow ? '100%' : '46%';
  return (
    <View style={[styles.container, !isNarrow && styles.horizontal]}>
      {chart}
      <View style={[styles.items, isNarrow ? styles.stretched : styles.flexible]}>
        {items.map(({ label, color, value, valueText, detail, onPress }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${valueText}`}
            onPress={onPress}
            style={[styles.item, { width }]}
          >
            <LegendDot color={color} />
            <Column gap={0} isFlexible>
              <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={1}>
                {label}
              </AppText>
              {!!detail && <AppText variant="bodyStrong">{detail}</AppText>}
            </Column>
            <AppText variant="bodyStrong" color={colors.primary}>
              {formatNumber(value)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function LegendDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', columnGap: spacing.gutter, rowGap: spacing.lg },
  horizontal: { flexDirection: 'row' },
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  stretched: { alignSelf: 'stretch' },
  flexible: { flex: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
