import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { type AnySchema, array, object, string } from 'yup';

import {
  buildContactSchema,
  type ContactValues,
  EMPTY_CONTACT,
} from '../../components/customer/ContactFields';
import { ContactListFields } from '../../components/customer/ContactListFields';
import { SiteFields, siteSchema, type SiteValues } from '../../components/customer/SiteFields';
import { Card } from '../../components/display/Card';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Section } from '../../components/layout/Section';
import { useCurrentUser } from '../../context/UserContext';
import { showToast } from '../../context/toastStore';
import { useCustomerMutations } from '../../hooks/customer/useCustomers';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import { useRequestDecisions } from '../../hooks/onboarding/useDecisions';
import type { MainStackParams, ScreenProps } from '../../types/navigation';
import { pickChangedFields } from '../../utils/changedFields';
import { formatMobile } from '../../utils/mobile';

type Values = {
  companyName: string;
  taxId: string;
  sites: SiteValues[];
  contacts: ContactValues[];
};

function buildSchema(phoneRegion: string): AnySchema {
  return object({
    companyName: string().trim().required("Enter the company's name."),
    sites: array(siteSchema),
    contacts: array(buildContactSchema(phoneRegion)),
  });
}

function getInitialValues({ customer, applicant }: MainStackParams['CustomerForm']): Values {
  // An existing customer's sites and contacts have their own forms.
  if (customer)
    return { companyName: customer.companyName, taxId: customer.taxId, sites: [], contacts: [] };
  const contact = applicant && {
    name: applicant.name,
    mobile: formatMobile(applicant.mobile),
    email: applicant.authSubject,
  };
  return {
    companyName: applicant?.companyName ?? '',
    taxId: '',
    sites: [{ label: 'Main site', address: '' }],
    contacts: [{ ...EMPTY_CONTACT, ...contact }],
  };
}

export function CustomerFormScreen({ navigation, route }: ScreenProps<'CustomerForm'>): ReactNode {
  const { customer, applicant } = route.params;
  const { phoneRegion } = useCurrentUser();
  const { createCustomer, updateCustomer } = useCustomerMutations();
  const { approveWithNewCustomer } = useRequestDecisions();
  const [id] = useState(randomUUID);
  const initialValues = getInitialValues(route.params);

  const handleSubmit = async (values: Values, exitForm: ExitScreen): Promise<void> => {
    if (customer) {
      const { companyName, taxId } = pickChangedFields(initialValues, values);
      await updateCustomer(customer.id, { companyName, taxId });
      showToast('Customer saved');
      exitForm();
    } else if (applicant) {
      const { name, customerName } = await approveWithNewCustomer(applicant.id, { id, ...values });
      showToast(`${name} is linked to ${customerName}`);
      exitForm(() => {
        navigation.popToTop();
        navigation.navigate('CustomerDetail', { customerId: id });
      });
    } else {
      await createCustomer({ id, ...values });
      showToast('Customer added');
      exitForm(() => navigation.replace('CustomerDetail', { customerId: id }));
    }
  };

  return (
    <FormScreen
      title={customer ? 'Edit customer' : 'New customer'}
      subtitle={applicant && `For ${applicant.name}`}
      submitLabel={applicant ? 'Create and approve' : 'Save customer'}
      initialValues={initialValues}
      validationSchema={buildSchema(phoneRegion)}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <Section title="Company">
            <Card>
              <FormTextField
                name="companyName"
                label="Company name"
                autoCapitalize="words"
                autoCorrect={false}
                maxLength={200}
              />
              <FormTextField
                name="taxId"
                label="GSTIN or tax ID"
                isOptional
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={40}
              />
            </Card>
          </Section>
          {!customer && (
            <>
              <Section title="Site">
                <Card>
                  <SiteFields prefix="sites.0." />
                </Card>
              </Section>
              <ContactListFields contacts={values.contacts} />
            </>
          )}
        </>
      )}
    </FormScreen>
  );
}
