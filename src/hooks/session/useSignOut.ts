import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { confirmAction } from '../../context/dialogStore';
import { endSession } from '../../context/sessionStore';
import { revokeToken } from '../../services/auth';
import { countUnsentRecords } from '../../storage/queue';
import { formatCount } from '../../utils/numbers';
import { type Action, useAction } from '../data/useAction';

export function useSignOut(): Action {
  const device = useDevice();
  const { storage } = useActiveSession();
  return useAction(async () => {
    const unsentCount = await storage.database.runTask(countUnsentRecords);
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'item has', 'items have')} not been sent. Your work stays on this phone until you sign in here again.`
          : "You'll need a new code from your email to sign in again.",
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) return;
    // Signing out must also work offline, where the token is only deleted from the phone.
    await revokeToken().catch(() => undefined);
    await endSession(device, 'signedOut');
  });
}
