import { useQueryClient } from '@tanstack/react-query';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession, useCurrentUser } from '../../context/UserContext';
import { confirmAction } from '../../context/dialogStore';
import { endSession, setLinkNoticeVisible, updateSessionUser } from '../../context/sessionStore';
import { showToast } from '../../context/toastStore';
import { deleteAccount, updateProfile } from '../../services/auth';
import type { ProfileRequest, User } from '../../types/api';
import { type Action, useAction } from '../data/useAction';
import { useApiMutation } from '../data/useApiMutation';

/** A save that links the user replaces the whole navigation stack with the "Linked" screen. */
export function useProfileSave(): (profile: ProfileRequest) => Promise<User> {
  const device = useDevice();
  const { customerId } = useCurrentUser();
  const sendProfile = useApiMutation(updateProfile);
  return async (profile) => {
    const savedUser = await sendProfile(profile);
    if (!customerId && savedUser.customerId) setLinkNoticeVisible(true);
    await updateSessionUser(device, savedUser);
    return savedUser;
  };
}

export function useProfileRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: ['me'] });
}

export function useAccountDeletion(): Action {
  const device = useDevice();
  const { formDrafts } = useActiveSession();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message:
        "Your profile and any queries you raised as a visitor are erased for good. Your company's contacts, reports and queries stay with your dealer.",
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount();
    await Promise.all([endSession(device, 'signedOut'), formDrafts.deleteAllDrafts()]);
    showToast('Your account was deleted');
  });
}
