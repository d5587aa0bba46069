import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DueServicesCard } from './DueServicesCard';
import { EquipmentStatusCard } from './EquipmentStatusCard';
import { GuidanceCard } from './GuidanceCard';
import { LatestReportsCard } from './LatestReportsCard';
import { StatisticCard, StatisticRow } from './StatisticCard';
import { statuses } from '../../theme';
import type { CustomerFigures } from '../../types/api';
import { getStatusCount } from '../../utils/counts';
import { formatNumber } from '../../utils/numbers';

export function CustomerDashboard({ figures }: { figures: CustomerFigures }): ReactNode {
  const navigation = useNavigation();
  const { equipmentByStatus, dueSoonCount, nextDueEquipment, latestReports } = figures;
  const downCount = getStatusCount(equipmentByStatus, 'down');
  return (
    <>
      {equipmentByStatus.length === 0 ? (
        <GuidanceCard
          icon="cube"
          title="Your units will appear here"
          message="Once your coordinator adds them, you'll see what's running, what's due and the latest reports."
          action={{ label: 'Raise query', onPress: () => navigation.navigate('QueryForm', {}) }}
        />
      ) : (
        <StatisticRow>
          <StatisticCard
            label="Due within 30 days"
            value={formatNumber(dueSoonCount)}
            icon="calendar"
            tone={dueSoonCount > 0 ? 'warning' : 'neutral'}
            onPress={() => navigation.navigate('EquipmentList', { isDueSoon: true })}
          />
          <StatisticCard
            label="Units down"
            value={formatNumber(downCount)}
            icon={statuses.down.icon}
            tone={downCount > 0 ? 'danger' : 'neutral'}
            onPress={() => navigation.navigate('EquipmentList', { status: 'down' })}
          />
        </StatisticRow>
      )}
      <EquipmentStatusCard counts={equipmentByStatus} />
      <DueServicesCard totalCount={dueSoonCount} nextDueEquipment={nextDueEquipment} />
      <LatestReportsCard reports={latestReports} />
    </>
  );
}
