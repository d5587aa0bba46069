import type { EquipmentStatus } from '../api';
import type { SelectOption } from '../list';

export type EquipmentRoutes = {
  EquipmentList: { customer?: SelectOption; status?: EquipmentStatus };
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId?: string; customer?: SelectOption };
};
