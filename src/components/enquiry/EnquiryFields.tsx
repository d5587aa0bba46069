import { useField } from 'formik';
import type { ReactNode } from 'react';

import { useCachedProducts } from '../../hooks/meeting/useSalesCatalog';
import { statuses } from '../../theme';
import type { ProductSummary } from '../../types/api';
import { ENQUIRY_STATUSES, isFinalStatus } from '../../utils/enquiries';
import { type EnquiryValues } from '../../utils/enquiryForm';
import { formatCompactMoney, parseMoneyInput } from '../../utils/money';
import { isNumber } from '../../utils/numbers';
import { toProductOption } from '../../utils/selectOptions';
import { SelectField } from '../fields/SelectField';
import { FormDateField, FormPickerField, FormTextField, useFieldBinding } from '../form/FormFields';

/** The fields of the enclosing form's `enquiry` value. */
export function EnquiryFields(): ReactNode {
  const [{ value: enquiry }] = useField<EnquiryValues>('enquiry');
  const productField = useFieldBinding<ProductSummary | null>('enquiry.product');
  const { products, source } = useCachedProducts();
  const budget = parseMoneyInput(enquiry.budget);
  return (
    <>
      <SelectField
        label="Model"
        isOptional
        placeholder="Choose a model"
        source={source}
        value={productField.value && toProductOption(productField.value)}
        onChange={(option) =>
          productField.onChange(products.find(({ id }) => id === option?.id) ?? null)
        }
      />
      <FormTextField name="enquiry.quantity" label="Quantity" isNumeric inputMode="numeric" />
      <FormTextField
        name="enquiry.budget"
        label="Budget"
        isOptional
        suffix="rupees"
        inputMode="decimal"
        autoComplete="off"
        maxLength={24}
        hint={isNumber(budget) && budget >= 0 ? formatCompactMoney(budget) : 'Total for all units'}
      />
      <FormDateField name="enquiry.expectedClose" label="Expected close" mode="date" isOptional />
      <FormPickerField
        name="enquiry.status"
        label="Status"
        options={ENQUIRY_STATUSES.map((value) => ({ value, label: statuses[value].label }))}
        hint={isFinalStatus(enquiry.status) ? 'Won and lost are final.' : undefined}
      />
    </>
  );
}
