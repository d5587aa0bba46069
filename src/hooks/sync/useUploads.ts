import { useActiveSession } from '../../context/UserContext';
import { clearRetryDelays } from '../../storage/queue';
import { selectUploads } from '../../sync/uploads';
import type { ListQuery } from '../../types/list';
import type { Upload } from '../../types/sync';
import { useLocalQuery } from '../data/useLocalQuery';

/** Lists unsent work. Refreshing the list sends rows that are waiting for a retry at once. */
export function useUploads(): ListQuery<Upload> {
  const { storage, syncWorker } = useActiveSession();
  const items = useLocalQuery(selectUploads);
  const refetch = async (): Promise<void> => {
    await storage.database.runTransaction(clearRetryDelays);
    void syncWorker.processQueue();
  };
  return { items, error: null, refetch };
}
