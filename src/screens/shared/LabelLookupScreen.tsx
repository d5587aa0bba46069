import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { Skeleton } from '../../components/feedback/Skeleton';
import { PlainHeader } from '../../components/header/PlainHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useCurrentUser } from '../../context/UserContext';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useOpenJobLookup } from '../../hooks/label/useOpenJobLookup';
import type { Role } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { hasErrorKind } from '../../utils/apiError';

type Props = ScreenProps<'LabelLookup'>;

const NO_ACCESS_MESSAGES: Record<Role, string> = {
  visitor: 'Units open once your account is linked to the company that owns them.',
  customer: "It isn't registered to your company. If it should be, tell your coordinator.",
  service_engineer: 'You have no job on it. Ask your coordinator to assign you one.',
  sales_engineer: 'Units open only for their owner and the service team.',
  coordinator: "This label doesn't match any unit in your records.",
};

const header = <PlainHeader title="Scanned label" />;

/** Replaces itself with the label's job or equipment, or explains why it cannot. */
export function LabelLookupScreen(props: Props): ReactNode {
  const { role } = useCurrentUser();
  return role === 'service_engineer' ? <JobLookup {...props} /> : <EquipmentLookup {...props} />;
}

function JobLookup({ navigation, route }: Props): ReactNode {
  const { jobId, isPending } = useOpenJobLookup(route.params.equipmentId);

  useEffect(() => {
    // popTo returns to the job's editor if it is open; replace would add a second one.
    if (jobId) navigation.popTo('ReportEditor', { jobId });
  }, [jobId, navigation]);

  if (!jobId && !isPending) return <EquipmentLookup navigation={navigation} route={route} />;
  return (
    <Screen header={header}>
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    </Screen>
  );
}

function EquipmentLookup({ navigation, route }: Props): ReactNode {
  const { equipmentId } = route.params;
  const { role } = useCurrentUser();
  const query = useEquipment(equipmentId);
  const isFound = query.data !== undefined;

  useEffect(() => {
    if (isFound) navigation.replace('EquipmentDetail', { equipmentId });
  }, [equipmentId, isFound, navigation]);

  if (!hasErrorKind(query.error, 'rejected'))
    return <PendingScreen header={header} query={query} />;
  return (
    <Screen header={header}>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title="You can't open this unit"
        message={NO_ACCESS_MESSAGES[role]}
        action={{ label: 'Scan another label', onPress: () => navigation.replace('LabelScanner') }}
      />
    </Screen>
  );
}
