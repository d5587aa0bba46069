import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useCurrentUser } from '../../context/UserContext';
import { updateSessionUser } from '../../context/sessionStore';
import { updateNotificationSettings } from '../../services/notifications';
import { useAction } from '../data/useAction';
import { useApiMutation } from '../data/useApiMutation';

type EmailSetting = { isEnabled: boolean; setEnabled(isEnabled: boolean): Promise<void> };

/** The new value shows at once, and reverts if it cannot be saved. */
export function useEmailSetting(): EmailSetting {
  const device = useDevice();
  const user = useCurrentUser();
  const [pendingValue, setPendingValue] = useState<boolean>();
  const saveSettings = useApiMutation(updateNotificationSettings);
  const [setEnabled] = useAction(async (isEmailEnabled: boolean) => {
    setPendingValue(isEmailEnabled);
    try {
      await updateSessionUser(device, await saveSettings({ isEmailEnabled }));
    } finally {
      setPendingValue(undefined);
    }
  });
  return { isEnabled: pendingValue ?? user.isEmailEnabled, setEnabled };
}
