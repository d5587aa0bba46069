import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { useIsOnline } from '../../context/connectivityStore';
import { updateSessionUser } from '../../context/sessionStore';
import { fetchCurrentUser } from '../../services/auth';

const OFFLINE_PROBE_INTERVAL_MS = 10_000;

/** Keeps the session's user current. While offline, the same request probes for connectivity. */
export function useUserRefresh(): void {
  const device = useDevice();
  const { syncWorker } = useActiveSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ['me'],
    queryFn: async () => {
      const user = await fetchCurrentUser();
      await updateSessionUser(device, user);
      if (!isOnline) {
        void syncWorker.processQueue();
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      }
      return user;
    },
    refetchInterval: isOnline ? false : OFFLINE_PROBE_INTERVAL_MS,
  });
}
