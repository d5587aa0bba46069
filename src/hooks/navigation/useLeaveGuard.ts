import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmAction, type ConfirmationOptions } from '../../context/dialogStore';

type Options = {
  /** Returns true to skip the warning. */
  canLeave?(): boolean;
  /** Called when the user leaves despite the warning. */
  onConfirm?(): void;
};

/** While `isActive`, shows `warning` before the screen is removed. */
export function useLeaveGuard(
  isActive: boolean,
  warning: ConfirmationOptions,
  { canLeave, onConfirm }: Options,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, async ({ data }) => {
    if (!canLeave?.()) {
      if (!(await confirmAction({ ...warning, isDestructive: true }))) return;
      onConfirm?.();
    }
    navigation.dispatch(data.action);
  });
}
