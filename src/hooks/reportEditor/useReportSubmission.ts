import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { promptEquipmentStatus, verifyReport } from './reportPrompts';
import { useActiveSession } from '../../context/UserContext';
import { useReportEditorStore } from '../../context/reportEditorStore';
import { enqueueReport } from '../../sync/reportQueue';
import type { Assignment } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { type Action, STORAGE_FAILURE_MESSAGE, useAction } from '../data/useAction';

export function useReportSubmission(assignment: Assignment): Action {
  const navigation = useNavigation<ScreenProps<'ReportEditor'>['navigation']>();
  const { storage, syncWorker } = useActiveSession();
  const store = useReportEditorStore();

  return useAction(async () => {
    if (store.getState().isClosed) return;
    if (!(await verifyReport(store, assignment, { requiresSignature: true }))) return;
    if (!(await promptEquipmentStatus(store, assignment))) return;
    const { draft } = store.getState();
    store.setState({ isClosed: true });
    try {
      await enqueueReport(storage, draft);
    } catch (error) {
      store.setState({ isClosed: false });
      throw error;
    }
    void syncWorker.processQueue();
    void notificationAsync(NotificationFeedbackType.Success);
    navigation.replace('ReportCompletion', {
      reportId: draft.reportId,
      equipment: assignment.equipment,
    });
  }, STORAGE_FAILURE_MESSAGE);
}
