import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DashboardCard } from './DashboardCard';
import type { JobGroup, JobGroupCount } from '../../types/api';
import { getJobCount } from '../../utils/counts';
import { formatCount } from '../../utils/numbers';
import { ChartLegend, type LegendItem } from '../chart/ChartLegend';
import { SegmentedBar } from '../chart/SegmentedBar';
import { buildStatusSegment } from '../chart/statusSegment';

const GROUP_ORDER: JobGroup[] = ['unassigned', 'assigned', 'in_progress', 'submitted', 'cancelled'];

export function JobStatusCard({ counts }: { counts: JobGroupCount[] }): ReactNode {
  const navigation = useNavigation();
  const items = GROUP_ORDER.map((group): LegendItem => {
    const count = getJobCount(counts, group);
    return {
      ...buildStatusSegment(group, count),
      valueText: formatCount(count, 'job'),
      onPress: () => navigation.navigate('JobList', { group }),
    };
  });
  return (
    <DashboardCard title="Jobs by status" caption="Open now, or closed in the last 30 days">
      <SegmentedBar segments={items} />
      <ChartLegend items={items} />
    </DashboardCard>
  );
}
