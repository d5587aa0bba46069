import type { ReactNode } from 'react';

import { CoordinatorDashboard } from '../../components/dashboard/CoordinatorDashboard';
import { CoordinatorShortcuts } from '../../components/dashboard/CoordinatorShortcuts';
import { CoordinatorStatistics } from '../../components/dashboard/CoordinatorStatistics';
import { CustomerDashboard } from '../../components/dashboard/CustomerDashboard';
import { DashboardSkeleton } from '../../components/dashboard/DashboardSkeleton';
import { SalesDashboard } from '../../components/dashboard/SalesDashboard';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { ErrorState } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useCurrentUser } from '../../context/UserContext';
import { useDashboard } from '../../hooks/dashboard/useDashboard';

export function DashboardScreen(): ReactNode {
  const { role } = useCurrentUser();
  const { data: figures, error, refetch } = useDashboard();

  const renderFigures = (): ReactNode => {
    if (!figures)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <DashboardSkeleton />;
    switch (figures.role) {
      case 'customer':
        return <CustomerDashboard figures={figures} />;
      case 'coordinator':
        return <CoordinatorDashboard figures={figures} />;
      case 'sales_engineer':
        return <SalesDashboard figures={figures} />;
    }
  };

  return (
    <Screen header={<ListHeader title="Dashboard" />}>
      <ScrollContent onRefresh={refetch}>
        {figures && <ConnectionBanner error={error} onRetry={refetch} />}
        {/* Shown without figures too: several screens are reachable only through the shortcuts. */}
        {role === 'coordinator' && (
          <>
            <CoordinatorStatistics figures={figures?.role === role ? figures : undefined} />
            <CoordinatorShortcuts />
          </>
        )}
        {renderFigures()}
      </ScrollContent>
    </Screen>
  );
}
