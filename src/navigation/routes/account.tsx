import { ProfileScreen } from '../../screens/shared/ProfileScreen';
import { MainStack } from '../MainStack';

export const accountRoutes = <MainStack.Screen name="Profile" component={ProfileScreen} />;
