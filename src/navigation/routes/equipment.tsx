import { HoursCorrectionScreen } from '../../screens/coordinator/HoursCorrectionScreen';
import { EquipmentDetailScreen } from '../../screens/shared/EquipmentDetailScreen';
import { EquipmentFormScreen } from '../../screens/shared/EquipmentFormScreen';
import { EquipmentListScreen } from '../../screens/shared/EquipmentListScreen';
import { MainStack } from '../MainStack';

export const equipmentRoutes = (
  <>
    <MainStack.Screen name="EquipmentList" component={EquipmentListScreen} />
    <MainStack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
    <MainStack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
    <MainStack.Screen name="HoursCorrection" component={HoursCorrectionScreen} />
  </>
);
