import { useAgendaWithoutPrefetch } from '../assignment/useAgenda';
import { useAssignments } from '../assignment/useAssignments';

type OpenJobLookup = { jobId: string | undefined; isPending: boolean };

/** Finds the engineer's open job on the equipment: the one with a draft, or else the earliest. */
export function useOpenJobLookup(equipmentId: string): OpenJobLookup {
  const { items, error } = useAgendaWithoutPrefetch().query;
  const { isFetching, isFetchedAfterMount } = useAssignments();
  const openJobs = (items ?? []).filter(
    ({ assignment, upload, isWithdrawn }) =>
      assignment.equipment.id === equipmentId && !upload && !isWithdrawn,
  );
  const job = openJobs.find(({ draft }) => draft) ?? openJobs[0];
  // The cache may lack a job that was assigned after it was written.
  const isRefreshing = isFetching && !isFetchedAfterMount;
  return { jobId: job?.id, isPending: isRefreshing || (!items && !error) };
}
