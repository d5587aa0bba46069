import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DashboardCard } from './DashboardCard';
import type { EquipmentStatus, EquipmentStatusCount } from '../../types/api';
import { getStatusCount, sumCounts } from '../../utils/counts';
import { formatCount, formatNumber } from '../../utils/numbers';
import { ChartLegend, type LegendItem } from '../chart/ChartLegend';
import { DonutChart } from '../chart/DonutChart';
import { buildStatusSegment } from '../chart/statusSegment';

const STATUS_ORDER: EquipmentStatus[] = ['running', 'under_service', 'down', 'decommissioned'];

export function EquipmentStatusCard({ counts }: { counts: EquipmentStatusCount[] }): ReactNode {
  const navigation = useNavigation();
  const totalCount = sumCounts(counts);
  const items = STATUS_ORDER.map((status): LegendItem => {
    const count = getStatusCount(counts, status);
    return {
      ...buildStatusSegment(status, count),
      valueText: formatCount(count, 'unit'),
      onPress: () => navigation.navigate('EquipmentList', { status }),
    };
  });
  return (
    <DashboardCard title="Units by status">
      <ChartLegend
        items={items}
        chart={
          <DonutChart
            segments={items}
            value={formatNumber(totalCount)}
            label={totalCount === 1 ? 'unit' : 'units'}
            onPress={() => navigation.navigate('EquipmentList', {})}
          />
        }
      />
    </DashboardCard>
  );
}
