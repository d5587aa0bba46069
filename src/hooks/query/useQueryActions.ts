import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { closeQuery, deleteQuery } from '../../services/queries';
import { type Action, useAction } from '../data/useAction';
import { useApiMutation } from '../data/useApiMutation';
import { useScreenExit } from '../navigation/useScreenExit';

export function useQueryClosure(queryId: string): Action {
  const sendRequest = useApiMutation(closeQuery);
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Close this query?',
      message: "Nobody can reply after that, and it can't be reopened.",
      confirmLabel: 'Close query',
    });
    if (!isConfirmed) return;
    await sendRequest(queryId);
    showToast('Query closed');
  });
}

export function useQueryDeletion(queryId: string): Action {
  const exitScreen = useScreenExit();
  const sendRequest = useApiMutation(deleteQuery);
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this query?',
      message: "Your message and its photos will be removed. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendRequest(queryId);
    exitScreen();
    showToast('Query deleted');
  });
}
