import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EquipmentStatusCard } from './EquipmentStatusCard';
import { GuidanceCard } from './GuidanceCard';
import { JobStatusCard } from './JobStatusCard';
import { SalesDashboard } from './SalesDashboard';
import { WeeklyReportsCard } from './WeeklyReportsCard';
import type { CoordinatorFigures } from '../../types/api';
import { Section } from '../layout/Section';

export function CoordinatorDashboard({ figures }: { figures: CoordinatorFigures }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      {figures.equipmentByStatus.length === 0 && (
        <GuidanceCard
          icon="flag"
          title="Set up your service desk"
          message="Add a customer, register their units and create the first job. The charts fill in as the work gets done."
          action={{
            label: 'Add a customer',
            onPress: () => navigation.navigate('CustomerForm', {}),
          }}
        />
      )}
      <JobStatusCard counts={figures.jobsByGroup} />
      <WeeklyReportsCard weeks={figures.reportsByWeek} />
      <EquipmentStatusCard counts={figures.equipmentByStatus} />
      <Section title="Sales team">
        <SalesDashboard figures={figures} />
      </Section>
    </>
  );
}
