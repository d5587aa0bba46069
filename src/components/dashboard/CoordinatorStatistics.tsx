import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StatisticCard, StatisticRow } from './StatisticCard';
import { statuses } from '../../theme';
import type { CoordinatorFigures } from '../../types/api';
import { getJobCount } from '../../utils/counts';
import { formatNumber } from '../../utils/numbers';

export function CoordinatorStatistics({ figures }: { figures?: CoordinatorFigures }): ReactNode {
  const navigation = useNavigation();
  const unassignedCount = getJobCount(figures?.jobsByGroup ?? [], 'unassigned');
  return (
    <StatisticRow>
      <StatisticCard
        label="Open queries"
        value={figures && formatNumber(figures.openQueryCount)}
        icon="chatbubbles"
        onPress={() => navigation.navigate('QueryList', { status: 'open' })}
      />
      <StatisticCard
        label="Unassigned jobs"
        value={figures && formatNumber(unassignedCount)}
        icon={statuses.unassigned.icon}
        tone={unassignedCount > 0 ? 'danger' : 'neutral'}
        onPress={() => navigation.navigate('JobList', { group: 'unassigned' })}
      />
    </StatisticRow>
  );
}
