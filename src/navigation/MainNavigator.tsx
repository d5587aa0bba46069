import type { ReactNode } from 'react';

import { MainStack } from './MainStack';
import { RoleTabs } from './RoleTabs';
import { accountRoutes } from './routes/account';
import { customerRoutes } from './routes/customer';
import { equipmentRoutes } from './routes/equipment';
import { jobRoutes } from './routes/job';
import { productRoutes } from './routes/product';
import { queryRoutes } from './routes/query';
import { reportRoutes } from './routes/report';
import { salesRoutes } from './routes/sales';
import { useUserRefresh } from '../hooks/session/useUserRefresh';
import { useSyncTriggers } from '../hooks/sync/useSyncTriggers';

export function MainNavigator(): ReactNode {
  useUserRefresh();
  useSyncTriggers();
  return (
    <MainStack.Navigator screenOptions={{ headerShown: false }}>
      <MainStack.Screen name="Tabs" component={RoleTabs} />
      {accountRoutes}
      {equipmentRoutes}
      {customerRoutes}
      {jobRoutes}
      {queryRoutes}
      {productRoutes}
      {salesRoutes}
      {reportRoutes}
    </MainStack.Navigator>
  );
}
