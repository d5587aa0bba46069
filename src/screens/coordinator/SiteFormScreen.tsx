import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { SiteFields, siteSchema, type SiteValues } from '../../components/customer/SiteFields';
import { Card } from '../../components/display/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../context/toastStore';
import { useCustomerMutations } from '../../hooks/customer/useCustomers';
import type { ExitScreen } from '../../hooks/navigation/useScreenExit';
import type { ScreenProps } from '../../types/navigation';
import { pickChangedFields } from '../../utils/changedFields';

export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>): ReactNode {
  const { customer, site } = route.params;
  const { createSite, updateSite } = useCustomerMutations();
  const [id] = useState(randomUUID);
  const initialValues = { label: site?.label ?? '', address: site?.address ?? '' };

  const handleSubmit = async (values: SiteValues, exitForm: ExitScreen): Promise<void> => {
    if (site) await updateSite(site, pickChangedFields(initialValues, values));
    else await createSite(customer.id, { id, ...values });
    showToast('Site saved');
    exitForm();
  };

  return (
    <FormScreen
      title={site ? 'Edit site' : 'New site'}
      subtitle={customer.companyName}
      submitLabel="Save site"
      initialValues={initialValues}
      validationSchema={siteSchema}
      onSubmit={handleSubmit}
    >
      <Card>
        <SiteFields />
      </Card>
    </FormScreen>
  );
}
