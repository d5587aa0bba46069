import { getJson } from './apiClient';
import { fetchAllPages } from './pagination';
import type { Assignment } from '../types/api';

export function fetchAssignments(): Promise<Assignment[]> {
  return fetchAllPages((cursor) => getJson('/assignments', { cursor }));
}
