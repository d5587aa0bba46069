import type { EquipmentStatus } from '../api';
import type { SelectOption } from '../list';

export type EquipmentRoutes = {
  /** `isDueSoon` limits the list to equipment that is overdue or due within 30 days. */
  EquipmentList: { customer?: SelectOption; status?: EquipmentStatus; isDueSoon?: boolean };
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId?: string; customer?: SelectOption };
  HoursCorrection: { equipmentId: string };
};
