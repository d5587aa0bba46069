import { apiClient, getJson, postJson } from './apiClient';
import type {
  Equipment,
  EquipmentCreateRequest,
  EquipmentListItem,
  EquipmentStatusCount,
  HoursCorrection,
  HoursCorrectionCreateRequest,
  operations,
  PatchedEquipmentUpdateRequest,
} from '../types/api';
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

export function fetchHoursCorrections(equipmentId: string): Promise<HoursCorrection[]> {
  return getJson(`/equipment/${equipmentId}/hours-corrections`);
}

export function createEquipment(body: EquipmentCreateRequest): Promise<Equipment> {
  return postJson('/equipment', body);
}

export async function updateEquipment(
  equipmentId: string,
  body: PatchedEquipmentUpdateRequest,
): Promise<Equipment> {
  return (await apiClient.patch<Equipment>(`/equipment/${equipmentId}`, body)).data;
}

export function correctHours(
  equipmentId: string,
  body: HoursCorrectionCreateRequest,
): Promise<Equipment> {
  return postJson(`/equipment/${equipmentId}/correct-hours`, body);
}

export function decommissionEquipment(equipmentId: string): Promise<Equipment> {
  return postJson(`/equipment/${equipmentId}/decommission`);
}

export function recommissionEquipment(equipmentId: string): Promise<Equipment> {
  return postJson(`/equipment/${equipmentId}/recommission`);
}
