import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmAction, type ConfirmationOptions } from '../../context/dialogStore';

/** While `isActive`, shows `warning` before the screen is removed, unless `canLeave` returns true. */
export function useLeaveGuard(
  isActive: boolean,
  warning: ConfirmationOptions,
  canLeave?: () => boolean,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, async ({ data }) => {
    if (canLeave?.() || (await confirmAction({ ...warning, isDestructive: true })))
      navigation.dispatch(data.action);
  });
}
