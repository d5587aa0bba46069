import { getJson } from './apiClient';
import type { Dealer } from '../types/api';

export function fetchDealer(): Promise<Dealer> {
  return getJson('/dealer');
}
