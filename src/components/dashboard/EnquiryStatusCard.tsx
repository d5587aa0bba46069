import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DashboardCard } from './DashboardCard';
import type { EnquiryStatusCount } from '../../types/api';
import { getEnquiryTotals } from '../../utils/dashboard';
import { ENQUIRY_STATUSES } from '../../utils/enquiries';
import { formatCompactMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import { ChartLegend, type LegendItem } from '../chart/ChartLegend';
import { SegmentedBar } from '../chart/SegmentedBar';
import { buildStatusSegment } from '../chart/statusSegment';

export function EnquiryStatusCard({ counts }: { counts: EnquiryStatusCount[] }): ReactNode {
  const navigation = useNavigation();
  const items = ENQUIRY_STATUSES.map((status): LegendItem => {
    const { count, value } = getEnquiryTotals(counts, status);
    const detail = formatCompactMoney(value);
    return {
      ...buildStatusSegment(status, count),
      detail,
      valueText: `${formatCount(count, 'enquiry', 'enquiries')}, ${detail}`,
      onPress: () => navigation.navigate('EnquiryList', { status }),
    };
  });
  return (
    <DashboardCard
      title="Enquiries by status"
      caption="All time"
      onViewAll={() => navigation.navigate('EnquiryList')}
    >
      <SegmentedBar segments={items} />
      <ChartLegend items={items} />
    </DashboardCard>
  );
}
