import { useQuery } from '@tanstack/react-query';

import { fetchHoursCorrections } from '../../services/equipment';
import type { HoursCorrection, ReportSummary } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { useReportList } from '../report/useReports';

type HistoryEntry = ReportSummary | HoursCorrection;

function getTimestamp(entry: HistoryEntry): number {
  return Date.parse('submittedAt' in entry ? entry.submittedAt : entry.recordedAt);
}

/** Returns submitted reports and hours corrections, newest first. */
export function useEquipmentHistory(equipmentId: string): ListQuery<HistoryEntry> {
  const reports = useReportList({ equipmentId });
  const corrections = useQuery({
    queryKey: ['equipment', equipmentId, 'hoursCorrections'],
    queryFn: () => fetchHoursCorrections(equipmentId),
  });
  const entries = reports.items && [...reports.items, ...(corrections.data ?? [])];
  return {
    ...reports,
    items: entries?.sort((first, second) => getTimestamp(second) - getTimestamp(first)),
    error: reports.error ?? corrections.error,
    refetch: () => Promise.all([reports.refetch(), corrections.refetch()]),
  };
}
