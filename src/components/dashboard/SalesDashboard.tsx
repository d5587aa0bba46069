import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EnquiryStatusCard } from './EnquiryStatusCard';
import { GuidanceCard } from './GuidanceCard';
import { StatisticCard, StatisticRow } from './StatisticCard';
import { WonLostCard } from './WonLostCard';
import type { CoordinatorFigures, SalesFigures } from '../../types/api';
import { sumBy } from '../../utils/counts';
import { isFinalStatus } from '../../utils/enquiries';
import { formatCompactMoney } from '../../utils/money';

type Props = { figures: SalesFigures | CoordinatorFigures };

export function SalesDashboard({ figures }: Props): ReactNode {
  const navigation = useNavigation();
  const { role, enquiriesByStatus, recentlyClosedByStatus } = figures;
  const openCounts = enquiriesByStatus.filter(({ status }) => !isFinalStatus(status));
  return (
    <>
      {role === 'sales_engineer' && enquiriesByStatus.length === 0 ? (
        <GuidanceCard
          icon="trending-up"
          title="Start your pipeline"
          message="Record a meeting and add its enquiry. Your pipeline and win rate build up here."
          action={{ label: 'Record a meeting', onPress: () => navigation.navigate('MeetingForm') }}
        />
      ) : (
        <StatisticRow>
          <StatisticCard
            label="Open pipeline"
            value={formatCompactMoney(sumBy(openCounts, ({ value }) => value))}
            icon="trending-up"
            onPress={() => navigation.navigate('EnquiryList')}
          />
        </StatisticRow>
      )}
      <EnquiryStatusCard counts={enquiriesByStatus} />
      <WonLostCard counts={recentlyClosedByStatus} />
    </>
  );
}
