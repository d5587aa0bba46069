import { useActiveSession } from '../../context/UserContext';
import { clearRetryDelays } from '../../storage/queue';
import { selectReportUploads } from '../../sync/reportQueue';
import type { ListQuery } from '../../types/list';
import type { ReportUpload } from '../../types/sync';
import { useLocalQuery } from '../data/useLocalQuery';

/** Lists unsent work. Refreshing the list sends rows that are waiting for a retry at once. */
export function useUploads(): ListQuery<ReportUpload> {
  const { storage, syncWorker } = useActiveSession();
  const items = useLocalQuery(selectReportUploads);
  const refetch = async (): Promise<void> => {
    await storage.database.runTransaction(clearRetryDelays);
    void syncWorker.processQueue();
  };
  return { items, error: null, refetch };
}
