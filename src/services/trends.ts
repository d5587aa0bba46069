import { getJson } from './apiClient';
import type { HoursForecast, Trend } from '../types/api';

export function fetchTrends(equipmentId: string): Promise<Trend[]> {
  return getJson(`/equipment/${equipmentId}/trends`);
}

export function fetchHoursForecast(equipmentId: string): Promise<HoursForecast> {
  return getJson(`/equipment/${equipmentId}/hours-forecast`);
}
