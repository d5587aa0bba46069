import { NotificationsScreen } from '../../screens/shared/NotificationsScreen';
import { MainStack } from '../MainStack';

export const notificationRoutes = (
  <MainStack.Screen name="Notifications" component={NotificationsScreen} />
);
