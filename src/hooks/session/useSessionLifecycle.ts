import { useEffect } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { deactivateSession, endSession, restoreSession } from '../../context/sessionStore';
import { tokenRejectionEvents } from '../../services/apiClient';

/** Restores the session at launch, and ends it when the server rejects its token. */
export function useSessionLifecycle(): void {
  const device = useDevice();

  useEffect(() => {
    void restoreSession(device);
    return () => deactivateSession('restoring');
  }, [device]);

  useEffect(
    () => tokenRejectionEvents.addListener(() => void endSession(device, 'expired')),
    [device],
  );
}
