import { EquipmentDetailScreen } from '../../screens/shared/EquipmentDetailScreen';
import { MainStack } from '../MainStack';

export const equipmentRoutes = (
  <MainStack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
);
