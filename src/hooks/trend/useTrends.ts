import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { fetchHoursForecast, fetchTrends } from '../../services/trends';
import type { HoursForecast, Trend } from '../../types/api';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

function getTrendsKey(equipmentId: string): QueryKey {
  return ['equipment', equipmentId, 'trends'];
}

function getForecastKey(equipmentId: string): QueryKey {
  return ['equipment', equipmentId, 'hoursForecast'];
}

export function useTrends(equipmentId: string): RecordQuery<Trend[]> {
  return useRecordQuery(getTrendsKey(equipmentId), () => fetchTrends(equipmentId));
}

export function useHoursForecast(equipmentId: string): RecordQuery<HoursForecast> {
  return useRecordQuery(getForecastKey(equipmentId), () => fetchHoursForecast(equipmentId));
}

export function prefetchTrends(queryClient: QueryClient, equipmentId: string): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: getTrendsKey(equipmentId),
    queryFn: () => fetchTrends(equipmentId),
  });
}

export function prefetchHoursForecast(
  queryClient: QueryClient,
  equipmentId: string,
): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: getForecastKey(equipmentId),
    queryFn: () => fetchHoursForecast(equipmentId),
  });
}
