import { type ReactNode, useEffect } from 'react';

import { MainStack } from './MainStack';
import { RoleTabs } from './RoleTabs';
import { accountRoutes } from './routes/account';
import { customerRoutes } from './routes/customer';
import { dashboardRoutes } from './routes/dashboard';
import { equipmentRoutes } from './routes/equipment';
import { jobRoutes } from './routes/job';
import { labelRoutes } from './routes/label';
import { notificationRoutes } from './routes/notification';
import { planningRoutes } from './routes/planning';
import { productRoutes } from './routes/product';
import { queryRoutes } from './routes/query';
import { reportRoutes } from './routes/report';
import { salesRoutes } from './routes/sales';
import { useSubjectListeners } from './useSubjectListeners';
import { useCurrentUser } from '../context/UserContext';
import { cancelDialog } from '../context/dialogStore';
import { useSessionStore } from '../context/sessionStore';
import { useUserRefresh } from '../hooks/session/useUserRefresh';
import { useLiveUpdates } from '../hooks/sync/useLiveUpdates';
import { useSyncTriggers } from '../hooks/sync/useSyncTriggers';
import { LinkedScreen } from '../screens/auth/LinkedScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { needsProfileSetup } from '../utils/onboarding';

const SCREEN_OPTIONS = { headerShown: false };

export function MainNavigator(): ReactNode {
  useUserRefresh();
  useSyncTriggers();
  useLiveUpdates();
  // A dialog must not outlive the session or access scope whose records it names.
  useEffect(() => cancelDialog, []);
  const subjectListeners = useSubjectListeners();
  const user = useCurrentUser();
  const isLinkNoticeVisible = useSessionStore((state) => state.isLinkNoticeVisible);

  if (needsProfileSetup(user)) {
    return (
      <MainStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <MainStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </MainStack.Navigator>
    );
  }
  if (isLinkNoticeVisible && user.customerId) {
    return (
      <MainStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <MainStack.Screen name="Linked" component={LinkedScreen} />
      </MainStack.Navigator>
    );
  }
  return (
    <MainStack.Navigator screenOptions={SCREEN_OPTIONS} screenListeners={subjectListeners}>
      <MainStack.Screen name="Tabs" component={RoleTabs} />
      {accountRoutes}
      {equipmentRoutes}
      {customerRoutes}
      {jobRoutes}
      {queryRoutes}
      {productRoutes}
      {salesRoutes}
      {notificationRoutes}
      {planningRoutes}
      {dashboardRoutes}
      {labelRoutes}
      {reportRoutes}
    </MainStack.Navigator>
  );
}
