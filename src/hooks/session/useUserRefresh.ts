import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { useIsOnline } from '../../context/connectivityStore';
import { updateSessionUser, useSessionStore } from '../../context/sessionStore';
import { showToast } from '../../context/toastStore';
import { fetchCurrentUser } from '../../services/auth';
import { describeLinkChange, isAwaitingReview } from '../../utils/onboarding';

const OFFLINE_PROBE_INTERVAL_MS = 10_000;
const REVIEW_POLL_INTERVAL_MS = 30_000;

/** Keeps the session's user current. While offline, the same request probes for connectivity. */
export function useUserRefresh(): void {
  const device = useDevice();
  const { syncWorker, user: sessionUser } = useActiveSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const onlineInterval = isAwaitingReview(sessionUser) && REVIEW_POLL_INTERVAL_MS;
  useQuery({
    queryKey: ['me'],
    queryFn: async () => {
      const user = await fetchCurrentUser();
      const previousUser = useSessionStore.getState().session?.user;
      const linkChange = previousUser?.id === user.id && describeLinkChange(previousUser, user);
      if (linkChange) showToast(linkChange);
      await updateSessionUser(device, user);
      if (!isOnline) {
        void syncWorker.processQueue();
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      }
      return user;
    },
    refetchInterval: isOnline ? onlineInterval : OFFLINE_PROBE_INTERVAL_MS,
  });
}
