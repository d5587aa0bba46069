import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAssignments } from './useAssignments';
import { useComplaintPhotoPrefetch } from './useComplaintPhotos';
import { useIsOnline } from '../../context/connectivityStore';
import { selectDrafts } from '../../storage/drafts';
import { selectReportUploads } from '../../sync/reportQueue';
import type { Assignment } from '../../types/api';
import type { ListQuery } from '../../types/list';
import type { ReportUpload } from '../../types/sync';
import { type AgendaItem, buildAgenda } from '../../utils/agenda';
import { useLocalQuery } from '../data/useLocalQuery';
import { prefetchEquipment } from '../equipment/useEquipment';
import { prefetchReports } from '../report/useReports';
import { prefetchHoursForecast, prefetchTrends } from '../trend/useTrends';

type Agenda = { query: ListQuery<AgendaItem>; uploads: ReportUpload[] };

/** Returns the agenda and stores what its jobs need offline. Mount it in one screen only. */
export function useAgenda(): Agenda {
  const { data, dataUpdatedAt } = useAssignments();
  useHistoryPrefetch(data);
  useComplaintPhotoPrefetch(data, dataUpdatedAt);
  return useAgendaWithoutPrefetch();
}

export function useAgendaWithoutPrefetch(): Agenda {
  const { data, error, refetch } = useAssignments();
  const drafts = useLocalQuery(selectDrafts);
  const uploads = useLocalQuery(selectReportUploads);

  // Without a cache, such as offline after an app update, drafts supply their own jobs.
  const assignments =
    data ?? (error && drafts?.length ? drafts.map(({ assignment }) => assignment) : undefined);
  const items = assignments && drafts && uploads && buildAgenda(assignments, drafts, uploads);
  return { query: { items, error, refetch }, uploads: uploads ?? [] };
}

/** Caches each job's equipment, history and trends for offline use, one job at a time. */
function useHistoryPrefetch(assignments: Assignment[] | undefined): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    let isCancelled = !isOnline;
    const prefetchAll = async (): Promise<void> => {
      for (const { equipment } of assignments ?? []) {
        if (isCancelled) return;
        await Promise.all([
          prefetchEquipment(queryClient, equipment.id),
          prefetchReports(queryClient, { equipmentId: equipment.id }),
          prefetchTrends(queryClient, equipment.id),
          prefetchHoursForecast(queryClient, equipment.id),
        ]);
      }
    };
    void prefetchAll();
    return () => {
      isCancelled = true;
    };
  }, [assignments, isOnline, queryClient]);
}
