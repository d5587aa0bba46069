import type { ReactNode } from 'react';

import {
  buildContactSchema,
  ContactFields,
  type ContactValues,
  EMPTY_CONTACT,
} from '../../components/customer/ContactFields';
import { RemoveContactButton } from '../../components/customer/RemoveContactButton';
import { Card } from '../../components/display/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { useCurrentUser } from '../../context/UserContext';
import { showToast } from '../../context/toastStore';
import { useCustomerMutations } from '../../hooks/customer/useCustomers';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import type { Contact } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { pickChangedFields } from '../../utils/changedFields';
import { formatMobile } from '../../utils/mobile';

function toFormValues({ name, mobile, role, email }: Contact): ContactValues {
  return { name, mobile: formatMobile(mobile), role, email };
}

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactNode {
  const { customer, contact } = route.params;
  const { phoneRegion } = useCurrentUser();
  const { createContact, updateContact } = useCustomerMutations();
  const initialValues = contact ? toFormValues(contact) : EMPTY_CONTACT;

  const handleSubmit = async (values: ContactValues, exitForm: ExitScreen): Promise<void> => {
    if (contact) await updateContact(contact, pickChangedFields(initialValues, values));
    else await createContact(customer.id, values);
    showToast('Contact saved');
    exitForm();
  };

  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      subtitle={customer.companyName}
      submitLabel="Save contact"
      initialValues={initialValues}
      validationSchema={buildContactSchema(phoneRegion)}
      onSubmit={handleSubmit}
    >
      {(_form, exitForm) => (
        <>
          <Card>
            <ContactFields />
          </Card>
          {contact && <RemoveContactButton contact={contact} onRemoved={exitForm} />}
        </>
      )}
    </FormScreen>
  );
}
