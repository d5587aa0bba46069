import { useStore } from 'zustand';

import type { ReportEditorStore } from '../../context/reportEditorStore';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

const WARNING = {
  title: 'Leave without saving?',
  message: "Your latest changes aren't saved on this phone yet.",
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** Asks before leaving the editor while a save has failed or files are still being attached. */
export function useUnsavedWorkGuard(store: ReportEditorStore): void {
  const hasUnsavedWork = useStore(
    store,
    (state) => state.saveStatus === 'failed' || state.isAttaching,
  );
  useLeaveGuard(hasUnsavedWork, WARNING, { canLeave: () => store.getState().isClosed });
}
