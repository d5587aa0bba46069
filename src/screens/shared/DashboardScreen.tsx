import type { ReactNode } from 'react';

import { CoordinatorShortcuts } from '../../components/dashboard/CoordinatorShortcuts';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useCurrentUser } from '../../context/UserContext';

export function DashboardScreen(): ReactNode {
  const { role } = useCurrentUser();
  return (
    <Screen header={<ListHeader title="Dashboard" />}>
      <ScrollContent>{role === 'coordinator' && <CoordinatorShortcuts />}</ScrollContent>
    </Screen>
  );
}
