import { getJson } from './apiClient';
import type { operations, Site } from '../types/api';
import type { Page } from '../types/list';

type SiteFilters = NonNullable<operations['sites_list']['parameters']['query']>;

export function fetchSitePage(filters: SiteFilters): Promise<Page<Site>> {
  return getJson('/sites', filters);
}
