import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DashboardCard } from './DashboardCard';
import { colors, sizes, spacing } from '../../theme';
import type { EnquiryStatusCount } from '../../types/api';
import { getEnquiryTotals } from '../../utils/counts';
import { ENQUIRY_STATUSES } from '../../utils/enquiries';
import { formatCompactMoney } from '../../utils/money';
import { formatCount, formatNumber } from '../../utils/numbers';
import { SegmentedBar } from '../chart/SegmentedBar';
import { buildStatusSegment } from '../chart/statusSegment';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Stack';

export function EnquiryStatusCard({ counts }: { counts: EnquiryStatusCount[] }): ReactNode {
  const navigation = useNavigation();
  const maxCount = Math.max(0, ...counts.map(({ count }) => count));
  return (
    <DashboardCard
      title="Enquiries by status"
      caption="All time"
      onViewAll={() => navigation.navigate('EnquiryList')}
    >
      <Column gap={0}>
        {ENQUIRY_STATUSES.map((status) => (
          <StatusRow key={status} {...getEnquiryTotals(counts, status)} maxCount={maxCount} />
        ))}
      </Column>
    </DashboardCard>
  );
}

type StatusRowProps = EnquiryStatusCount & { maxCount: number };

function StatusRow({ status, count, value, maxCount }: StatusRowProps): ReactNode {
  const navigation = useNavigation();
  const segment = buildStatusSegment(status, count);
  const remainder = { label: 'Remainder', value: maxCount - count, color: colors.chartTrack };
  const valueText = formatCompactMoney(value);
  return (
    <Touchable
      aria-label={`${segment.label}: ${formatCount(count, 'enquiry', 'enquiries')}, ${valueText}`}
      onPress={() => navigation.navigate('EnquiryList', { status })}
      style={styles.row}
    >
      <Row>
        <AppText variant="label">{segment.label}</AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} style={styles.value}>
          {value > 0 && valueText}
        </AppText>
        <AppText variant="bodyStrong" color={colors.primary}>
          {formatNumber(count)}
        </AppText>
      </Row>
      <SegmentedBar segments={[segment, remainder]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, minHeight: sizes.touchTarget, paddingBottom: spacing.sm },
  value: { flex: 1 },
});
