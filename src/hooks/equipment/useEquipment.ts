import { keepPreviousData, type QueryClient, useQuery } from '@tanstack/react-query';

import {
  type EquipmentFilters,
  fetchEquipment,
  fetchEquipmentPage,
  fetchEquipmentStatusCounts,
} from '../../services/equipment';
import type { Equipment, EquipmentListItem, EquipmentStatusCount } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useEquipmentList(filters: EquipmentFilters): ListQuery<EquipmentListItem> {
  return usePagedQuery(['equipment', 'list', filters], (cursor) =>
    fetchEquipmentPage({ ...filters, cursor }),
  );
}

export function useEquipmentStatusCounts(
  filters: EquipmentFilters,
): EquipmentStatusCount[] | undefined {
  return useQuery({
    queryKey: ['equipment', 'statusCounts', filters],
    queryFn: () => fetchEquipmentStatusCounts(filters),
    placeholderData: keepPreviousData,
  }).data;
}

export function useEquipment(equipmentId: string): RecordQuery<Equipment> {
  return useRecordQuery(['equipment', equipmentId], () => fetchEquipment(equipmentId));
}

export function prefetchEquipment(queryClient: QueryClient, equipmentId: string): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: ['equipment', equipmentId],
    queryFn: () => fetchEquipment(equipmentId),
  });
}
