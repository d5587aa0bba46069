import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { confirmAction } from '../../context/dialogStore';
import type { ReportEditorStore } from '../../context/reportEditorStore';

/** Asks before leaving the editor while a save has failed or files are still being attached. */
export function useUnsavedWorkGuard(store: ReportEditorStore): void {
  const navigation = useNavigation();
  const hasUnsavedWork = useStore(
    store,
    (state) => state.saveStatus === 'failed' || state.isAttaching,
  );

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const canLeave =
      store.getState().isClosed ||
      (await confirmAction({
        title: 'Leave without saving?',
        message: "Your latest changes aren't saved on this phone yet.",
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
