import { useState } from 'react';

import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { assignJob, cancelJob } from '../../services/jobs';
import type { Job } from '../../types/api';
import type { SelectOption } from '../../types/list';
import { getDraftWarning } from '../../utils/jobs';
import { type Action, useAction } from '../data/useAction';
import { useRecordMutation } from '../data/useRecordMutation';

type JobAssignment = {
  isSheetVisible: boolean;
  isPending: boolean;
  openSheet(): Promise<void>;
  closeSheet(): void;
  assignEngineer(engineer: SelectOption | null): Promise<void>;
};

export function useJobAssignment(job: Job): JobAssignment {
  const sendAssignment = useRecordMutation(['jobs'], assignJob);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The sheet covers the job, so a version that arrives while it is open has not been seen.
  const [version, setVersion] = useState(job.version);

  const openSheet = async (): Promise<void> => {
    const draftWarning = getDraftWarning(job);
    if (draftWarning) {
      const isConfirmed = await confirmAction({
        title: `Reassign job ${job.number}?`,
        message: draftWarning,
        confirmLabel: 'Choose engineer',
      });
      if (!isConfirmed) return;
    }
    setVersion(job.version);
    setIsSheetVisible(true);
  };

  const [assignEngineer, isPending] = useAction(async (engineer: SelectOption | null) => {
    await sendAssignment(job.id, { engineerId: engineer?.id ?? null, version });
    showToast(engineer ? `Assigned to ${engineer.label}` : 'Job left unassigned');
  });

  const closeSheet = (): void => setIsSheetVisible(false);
  return { isSheetVisible, isPending, openSheet, closeSheet, assignEngineer };
}

export function useJobCancellation(job: Job): Action {
  const sendCancellation = useRecordMutation(['jobs'], cancelJob);
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Cancel job ${job.number}?`,
      message: getDraftWarning(job) ?? 'You can reopen it later.',
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendCancellation(job.id, { version: job.version });
    showToast(`Job ${job.number} cancelled`);
  });
}
