import { getJson } from './apiClient';
import type { Dashboard } from '../types/api';

export function fetchDashboard(): Promise<Dashboard> {
  return getJson('/dashboard');
}
