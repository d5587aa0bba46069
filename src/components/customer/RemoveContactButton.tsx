import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { useCustomerMutations } from '../../hooks/customer/useCustomers';
import { useAction } from '../../hooks/data/useAction';
import type { Contact } from '../../types/api';
import { Button } from '../controls/Button';

type Props = { contact: Contact; onRemoved(): void };

export function RemoveContactButton({ contact, onRemoved }: Props): ReactNode {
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
    onRemoved();
  };

  const [removeContact, isRemoving] = useAction(() => {
    // A submitting form disables Save.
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
