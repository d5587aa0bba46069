import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { useCustomerMutations } from '../../hooks/customer/useCustomers';
import { useAction } from '../../hooks/data/useAction';
import type { Contact } from '../../types/api';
import { Button } from '../controls/Button';

/** Removes `contact` and leaves the enclosing FormScreen. */
export function RemoveContactButton({ contact }: { contact: Contact }): ReactNode {
  const navigation = useNavigation();
  const { setSubmitting } = useFormikContext();
  const { deleteContact } = useCustomerMutations();

  const confirmAndRemove = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Remove ${contact.name}?`,
      message:
        'Engineers will no longer see this number. If this person has an account, it stays linked until you unlink it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteContact(contact);
    showToast('Contact removed');
    navigation.goBack();
  };

  const [removeContact, isRemoving] = useAction(() => {
    // A submitting form blocks Save and leaves without the discard warning.
    setSubmitting(true);
    return confirmAndRemove().finally(() => setSubmitting(false));
  });

  return (
    <Button
      label="Remove contact"
      icon="trash-outline"
      variant="dangerSecondary"
      isLoading={isRemoving}
      onPress={removeContact}
    />
  );
}
