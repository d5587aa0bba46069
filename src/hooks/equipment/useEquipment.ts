import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';

import {
  type EquipmentFilters,
  fetchEquipment,
  fetchEquipmentPage,
  fetchEquipmentStatusCounts,
} from '../../services/equipment';
import type { Equipment, EquipmentListItem, EquipmentStatusCount } from '../../types/api';
import type { ListQuery, Page } from '../../types/list';
import { useCountQuery } from '../data/useCountQuery';
import { usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

const LIST_KEY = ['equipment', 'list'];
// A list row has every field of the record except these fields of its product.
const BLANK_PRODUCT_DETAILS = {
  specLine: '',
  specs: {},
  parameterTemplateId: '',
  checklistTemplateId: '',
  active: true,
};

export function useEquipmentList(filters: EquipmentFilters): ListQuery<EquipmentListItem> {
  return usePagedQuery([...LIST_KEY, filters], (cursor) =>
    fetchEquipmentPage({ ...filters, cursor }),
  );
}

export function useEquipmentStatusCounts(
  filters: EquipmentFilters,
): EquipmentStatusCount[] | undefined {
  return useCountQuery(['equipment', 'statusCounts', filters], () =>
    fetchEquipmentStatusCounts(filters),
  );
}

/** A row of a cached list stands in until the record arrives, so listed equipment opens offline. */
export function useEquipment(equipmentId: string): RecordQuery<Equipment> {
  const queryClient = useQueryClient();
  return useRecordQuery(
    ['equipment', equipmentId],
    () => fetchEquipment(equipmentId),
    () => findListedEquipment(queryClient, equipmentId),
  );
}

function findListedEquipment(queryClient: QueryClient, equipmentId: string): Equipment | undefined {
  const row = queryClient
    .getQueriesData<InfiniteData<Page<EquipmentListItem>>>({ queryKey: LIST_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.results)
    .find(({ id }) => id === equipmentId);
  return row && { ...row, product: { ...BLANK_PRODUCT_DETAILS, ...row.product } };
}

export function prefetchEquipment(queryClient: QueryClient, equipmentId: string): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: ['equipment', equipmentId],
    queryFn: () => fetchEquipment(equipmentId),
  });
}
