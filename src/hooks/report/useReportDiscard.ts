import { useActiveSession } from '../../context/UserContext';
import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { discardReport } from '../../sync/reportQueue';
import type { Draft } from '../../types/draft';
import { STORAGE_FAILURE_MESSAGE, useAction } from '../data/useAction';

/** Returns a function that deletes a local report after a warning. */
export function useReportDiscard(onConfirmed?: () => void): (draft: Draft) => Promise<void> {
  const { storage, syncWorker } = useActiveSession();
  const [discardAfterWarning] = useAction(async (draft: Draft) => {
    const isSigned = draft.content.signature !== null;
    const isConfirmed = await confirmAction({
      title: isSigned ? 'Delete this signed report?' : 'Delete this draft?',
      message: "Its readings, checklist and photos exist only on this phone. You can't undo this.",
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    await discardReport(storage, draft.reportId);
    void syncWorker.processQueue();
    showToast(isSigned ? 'Report deleted' : 'Draft deleted');
  }, STORAGE_FAILURE_MESSAGE);
  return discardAfterWarning;
}
