import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DashboardCard } from './DashboardCard';
import { colors, sizes, spacing } from '../../theme';
import type { EnquiryStatusCount } from '../../types/api';
import { getEnquiryTotals } from '../../utils/counts';
import { formatCompactMoney } from '../../utils/money';
import { formatNumber } from '../../utils/numbers';
import { ChartLegend, type LegendItem } from '../chart/ChartLegend';
import { DonutChart } from '../chart/DonutChart';
import { SegmentedBar } from '../chart/SegmentedBar';
import { buildStatusSegment } from '../chart/statusSegment';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { SplitRow } from '../layout/Stack';

function formatWinRate(won: number, lost: number): string {
  return `${Math.round((won / (won + lost)) * 100)}%`;
}

export function WonLostCard({ counts }: { counts: EnquiryStatusCount[] }): ReactNode {
  const navigation = useNavigation();
  const won = getEnquiryTotals(counts, 'won');
  const lost = getEnquiryTotals(counts, 'lost');
  const hasClosed = won.count + lost.count > 0;
  const openClosedList = (): void => navigation.navigate('EnquiryList', { isRecentlyClosed: true });
  const items = [won, lost].map(({ status, count, value }): LegendItem => ({
    ...buildStatusSegment(status, count),
    detail: formatCompactMoney(value),
    valueText: `${formatNumber(count)} in the last 90 days, ${formatCompactMoney(value)}`,
    onPress: () => navigation.navigate('EnquiryList', { status, isRecentlyClosed: true }),
  }));
  return (
    <DashboardCard
      title="Won versus lost"
      caption={hasClosed ? 'Last 90 days' : 'Nothing closed in the last 90 days'}
    >
      <ChartLegend
        items={items}
        chart={
          <DonutChart
            segments={items}
            value={hasClosed ? formatWinRate(won.count, lost.count) : '0'}
            label={hasClosed ? 'won' : 'closed'}
            onPress={openClosedList}
          />
        }
      />
      {won.value + lost.value > 0 && (
        <Touchable onPress={openClosedList} style={styles.valueShare}>
          <SplitRow>
            <AppText variant="bodySmall" color={colors.textSecondary}>
              By value
            </AppText>
            <AppText variant="label" color={colors.primary}>
              {`${formatWinRate(won.value, lost.value)} won`}
            </AppText>
          </SplitRow>
          <SegmentedBar
            segments={[won, lost].map(({ status, value }) => buildStatusSegment(status, value))}
          />
        </Touchable>
      )}
    </DashboardCard>
  );
}

const styles = StyleSheet.create({
  valueShare: { justifyContent: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
});
