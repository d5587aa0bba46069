import { ProfileFormScreen } from '../../screens/shared/ProfileFormScreen';
import { ProfileScreen } from '../../screens/shared/ProfileScreen';
import { MainStack } from '../MainStack';

export const accountRoutes = (
  <>
    <MainStack.Screen name="Profile" component={ProfileScreen} />
    <MainStack.Screen name="ProfileForm" component={ProfileFormScreen} />
  </>
);
