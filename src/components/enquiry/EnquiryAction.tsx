import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { useAction } from '../../hooks/data/useAction';
import { useReopenEnquiry } from '../../hooks/enquiry/useEnquiries';
import { useScreenExit } from '../../hooks/navigation/useScreenExit';
import type { Enquiry } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { isFinalStatus } from '../../utils/enquiries';
import { Button } from '../controls/Button';

/** The owner's pinned button: Update status while the enquiry is open, and Reopen afterwards. */
export function EnquiryAction({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const navigation = useNavigation<ScreenProps<'EnquiryDetail'>['navigation']>();
  const exitScreen = useScreenExit();
  const reopenEnquiry = useReopenEnquiry();
  const { id, status, meeting } = enquiry;

  const [reopenAfterConfirmation, isReopening] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Reopen as a new enquiry?',
      message: `This one stays ${status}. The new one starts with the same model, quantity and budget.`,
      confirmLabel: 'Create enquiry',
    });
    if (!isConfirmed) return;
    const newEnquiry = await reopenEnquiry(id);
    showToast('New enquiry created');
    exitScreen(() => navigation.replace('EnquiryDetail', { enquiryId: newEnquiry.id }));
  });

  const openStatusForm = (): void =>
    navigation.navigate('EnquiryStatusForm', {
      enquiryId: id,
      companyName: meeting.companyName,
      currentStatus: status,
    });

  if (!isFinalStatus(status))
    return <Button label="Update status" isFlexible onPress={openStatusForm} />;
  return (
    <Button
      label="Reopen"
      icon="refresh"
      variant="secondary"
      isFlexible
      isLoading={isReopening}
      onPress={reopenAfterConfirmation}
    />
  );
}
