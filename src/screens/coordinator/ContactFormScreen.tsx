import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import {
  buildContactSchema,
  ContactFields,
  type ContactValues,
  EMPTY_CONTACT,
} from '../../components/customer/ContactFields';
import { Card } from '../../components/display/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { useCurrentUser } from '../../context/UserContext';
import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { useCustomerMutations } from '../../hooks/customer/useCustomers';
import { useAction } from '../../hooks/data/useAction';
import type { Contact } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatMobile } from '../../utils/mobile';

function toFormValues({ name, mobile, role, email }: Contact): ContactValues {
  return { name, mobile: formatMobile(mobile), role, email };
}

export function ContactFormScreen({ navigation, route }: ScreenProps<'ContactForm'>): ReactNode {
  const { customer, contact } = route.params;
  const { phoneRegion } = useCurrentUser();
  const { createContact, updateContact, deleteContact } = useCustomerMutations();

  const handleSubmit = async (values: ContactValues): Promise<void> => {
    if (contact) await updateContact(contact, values);
    else await createContact(customer.id, values);
    showToast('Contact saved');
    navigation.goBack();
  };

  const [removeContact, isRemoving] = useAction(
    async (storedContact: Contact, resetForm: () => void) => {
      const isConfirmed = await confirmAction({
        title: `Remove ${storedContact.name}?`,
        message:
          'Engineers will no longer see this number. If this person has an account, it stays linked until you unlink it.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      // Edits to a removed contact need no discard warning.
      resetForm();
      await deleteContact(storedContact);
      showToast('Contact removed');
      navigation.goBack();
    },
  );

  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      subtitle={customer.companyName}
      submitLabel="Save contact"
      initialValues={contact ? toFormValues(contact) : EMPTY_CONTACT}
      validationSchema={buildContactSchema(phoneRegion)}
      onSubmit={handleSubmit}
    >
      {({ resetForm }) => (
        <>
          <Card>
            <ContactFields />
          </Card>
          {contact && (
            <Button
              label="Remove contact"
              icon="trash-outline"
              variant="dangerSecondary"
              isLoading={isRemoving}
              onPress={() => removeContact(contact, resetForm)}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
