import { getJson } from './apiClient';
import type { Equipment, EquipmentListItem, EquipmentStatusCount, operations } from '../types/api';
import type { Page } from '../types/list';

export type EquipmentFilters = NonNullable<operations['equipment_list']['parameters']['query']>;

export function fetchEquipmentPage(filters: EquipmentFilters): Promise<Page<EquipmentListItem>> {
  return getJson('/equipment', filters);
}

export function fetchEquipmentStatusCounts(
  filters: EquipmentFilters,
): Promise<EquipmentStatusCount[]> {
  return getJson('/equipment/status-counts', filters);
}

export function fetchEquipment(equipmentId: string): Promise<Equipment> {
  return getJson(`/equipment/${equipmentId}`);
}
