import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import {
  approveRequest,
  approveWithNewCustomer,
  confirmLink,
  rejectRequest,
  unlinkUser,
} from '../../services/onboarding';
import type { Applicant } from '../../types/api';
import { type Action, useAction } from '../data/useAction';
import { useApiMutation } from '../data/useApiMutation';

type RequestDecisions = {
  approveRequest: typeof approveRequest;
  approveWithNewCustomer: typeof approveWithNewCustomer;
  rejectRequest: typeof rejectRequest;
};

export function useRequestDecisions(): RequestDecisions {
  return {
    approveRequest: useApiMutation(approveRequest),
    approveWithNewCustomer: useApiMutation(approveWithNewCustomer),
    rejectRequest: useApiMutation(rejectRequest),
  };
}

export function useLinkConfirmation(applicant: Applicant, onSuccess?: () => void): Action {
  const sendConfirmation = useApiMutation(confirmLink);
  return useAction(async () => {
    const { name, customerName } = await sendConfirmation(applicant.id);
    showToast(`${name} is confirmed for ${customerName}`);
    onSuccess?.();
  });
}

export function useUnlinking(applicant: Applicant, onSuccess?: () => void): Action {
  const sendUnlinking = useApiMutation(unlinkUser);
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Unlink ${applicant.name}?`,
      message: `They lose access to the equipment, reports and queries of ${applicant.customerName}. Only a coordinator can link them again.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendUnlinking(applicant.id);
    showToast(`${applicant.name} was unlinked`);
    onSuccess?.();
  });
}
