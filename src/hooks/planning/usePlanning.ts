import {
  createJobBatch,
  dismissFindings,
  type DueSiteFilters,
  fetchDismissalPage,
  fetchDueSitePage,
  fetchFindingsPage,
} from '../../services/planning';
import type { Dismissal, DueSite, Findings } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { useApiMutation } from '../data/useApiMutation';
import { usePagedQuery } from '../data/usePagedQuery';

export function useDueSiteList(filters: DueSiteFilters): ListQuery<DueSite> {
  return usePagedQuery(['planning', 'dueSites', filters], (cursor) =>
    fetchDueSitePage({ ...filters, cursor }),
  );
}

export function useCreateJobBatch(): typeof createJobBatch {
  return useApiMutation(createJobBatch);
}

export function useFindingsList(search: string | undefined): ListQuery<Findings> {
  return usePagedQuery(['planning', 'findings', { search }], (cursor) =>
    fetchFindingsPage({ search, cursor }),
  );
}

export function useDismissalList(search: string | undefined): ListQuery<Dismissal> {
  return usePagedQuery(['planning', 'dismissals', { search }], (cursor) =>
    fetchDismissalPage({ search, cursor }),
  );
}

export function useDismissFindings(): typeof dismissFindings {
  return useApiMutation(dismissFindings);
}
