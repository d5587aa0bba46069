import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { MainStackParams } from '../types/navigation';

export const MainStack = createNativeStackNavigator<MainStackParams>();
