import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { customerOptions, getSiteOptions, productOptions } from '../../hooks/data/optionSources';
import { statuses } from '../../theme';
import type { Equipment, OperatingStatus } from '../../types/api';
import type { SelectOption } from '../../types/list';
import type { EquipmentFormValues } from '../../utils/equipmentForm';
import { Card } from '../display/Card';
import { SelectField } from '../fields/SelectField';
import {
  FormDateField,
  FormPickerField,
  FormSelectField,
  FormTextField,
  useFieldBinding,
} from '../form/FormFields';
import { Section } from '../layout/Section';

const OPERATING_STATUSES: OperatingStatus[] = ['running', 'under_service', 'down'];
const STATUS_OPTIONS = OPERATING_STATUSES.map((value) => ({ value, label: statuses[value].label }));

/** The coordinator's fields. `equipment` is undefined during registration. */
export function EquipmentFields({ equipment }: { equipment?: Equipment }): ReactNode {
  return (
    <>
      <Section title="Location">
        <Card>
          <LocationFields isCustomerEditable={!equipment} />
        </Card>
      </Section>
      <Section title="Unit">
        <Card>
          <FormSelectField
            name="productId"
            label="Model"
            placeholder="Choose a model"
            source={productOptions}
          />
          <FormTextField
            name="serialNo"
            label="Serial number"
            placeholder="As on the nameplate"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxLength={60}
          />
          {!equipment && (
            <FormTextField
              name="runningHours"
              label="Running hours"
              hint="Enter 0 for a new machine."
              suffix="h"
              isNumeric
            />
          )}
          {equipment && equipment.status !== 'decommissioned' && (
            <FormPickerField name="status" label="Status" options={STATUS_OPTIONS} />
          )}
        </Card>
      </Section>
      <Section title="Service">
        <Card>
          <FormDateField name="installDate" label="Install date" mode="date" isOptional />
          {!equipment && (
            <FormDateField name="lastServiceDate" label="Last service" mode="date" isOptional />
          )}
          <FormDateField
            name="nextServiceDate"
            label="Next service"
            mode="date"
            isOptional
            hint={
              equipment
                ? undefined
                : 'If blank: 90 days after the last service, or else the install date.'
            }
          />
          <NotesField />
        </Card>
      </Section>
    </>
  );
}

export function NotesField(): ReactNode {
  return (
    <FormTextField
      name="notes"
      label="Notes"
      placeholder="Access, shift timings or anything to watch"
      hint="Everyone who can see this unit can read its notes."
      isOptional
      multiline
      maxLength={2000}
    />
  );
}

function LocationFields({ isCustomerEditable }: { isCustomerEditable: boolean }): ReactNode {
  const { values, setValues } = useFormikContext<EquipmentFormValues>();
  const customerBinding = useFieldBinding<SelectOption | null>('customerId');
  const customer = values.customerId;

  const handleCustomerChange = (option: SelectOption | null): void => {
    if (option?.id !== customer?.id)
      void setValues({ ...values, customerId: option, siteId: null });
  };

  return (
    <>
      {isCustomerEditable && (
        <SelectField
          {...customerBinding}
          label="Customer"
          placeholder="Choose a customer"
          source={customerOptions}
          onChange={handleCustomerChange}
        />
      )}
      {customer && (
        <FormSelectField
          name="siteId"
          label="Site"
          placeholder="Choose a site"
          source={getSiteOptions(customer.id)}
        />
      )}
    </>
  );
}
