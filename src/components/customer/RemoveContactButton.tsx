import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { type ReactNode, useEffect, useState } from 'react';

import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { useCustomerMutations } from '../../hooks/customer/useCustomers';
import { useAction } from '../../hooks/data/useAction';
import type { Contact } from '../../types/api';
import { Button } from '../controls/Button';

/** Removes `contact` and leaves the enclosing FormScreen. */
export function RemoveContactButton({ contact }: { contact: Contact }): ReactNode {
  const navigation = useNavigation();
  const { dirty, resetForm } = useFormikContext();
  const { deleteContact } = useCustomerMutations();
  const [isRemoved, setIsRemoved] = useState(false);

  // Leaving before the reset has rendered would show the discard warning.
  useEffect(() => {
    if (isRemoved && !dirty) navigation.goBack();
  }, [isRemoved, dirty, navigation]);

  const [removeContact, isRemoving] = useAction(async () => {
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
    resetForm();
    setIsRemoved(true);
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
