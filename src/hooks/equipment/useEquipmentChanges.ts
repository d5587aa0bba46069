import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import {
  correctHours,
  createEquipment,
  decommissionEquipment,
  recommissionEquipment,
  updateEquipment,
} from '../../services/equipment';
import { fetchJobGroupCounts } from '../../services/jobs';
import type { Equipment } from '../../types/api';
import { getJobCount } from '../../utils/counts';
import { formatCount } from '../../utils/numbers';
import { type Action, useAction } from '../data/useAction';
import { useRecordMutation } from '../data/useRecordMutation';

export function useCreateEquipment(): typeof createEquipment {
  return useRecordMutation(['equipment'], createEquipment);
}

export function useUpdateEquipment(): typeof updateEquipment {
  return useRecordMutation(['equipment'], updateEquipment);
}

export function useCorrectHours(): typeof correctHours {
  return useRecordMutation(['equipment'], correctHours);
}

export function useDecommissioning({ id, serialNo }: Equipment): Action {
  const sendRequest = useRecordMutation(['equipment'], decommissionEquipment);
  return useAction(async () => {
    const counts = await fetchJobGroupCounts({ equipmentId: id });
    const openJobCount = getJobCount(counts, 'open');
    const jobWarning = openJobCount
      ? `${formatCount(openJobCount, 'open job')} will be cancelled, and any draft report discarded. `
      : '';
    const isConfirmed = await confirmAction({
      title: `Decommission ${serialNo}?`,
      message: `${jobWarning}The unit keeps its history and takes no new jobs.`,
      confirmLabel: 'Decommission',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendRequest(id);
    showToast('Unit decommissioned');
  });
}

export function useRecommissioning({ id, serialNo }: Equipment): Action {
  const sendRequest = useRecordMutation(['equipment'], recommissionEquipment);
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Return ${serialNo} to service?`,
      message: 'It will show as running and take jobs again. Cancelled jobs stay cancelled.',
      confirmLabel: 'Return to service',
    });
    if (!isConfirmed) return;
    await sendRequest(id);
    showToast('Unit returned to service');
  });
}
