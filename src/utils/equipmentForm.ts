import { mixed, number, object, string } from 'yup';

import { parseDecimalInput } from './numbers';
import { toProductOption, toSiteOption } from './selectOptions';
import type {
  Equipment,
  EquipmentCreateRequest,
  OperatingStatus,
  PatchedEquipmentUpdateRequest,
} from '../types/api';
import type { SelectOption } from '../types/list';

export type EquipmentFormValues = {
  customerId: SelectOption | null;
  siteId: SelectOption | null;
  productId: SelectOption | null;
  serialNo: string;
  runningHours: string;
  status: OperatingStatus;
  installDate: string;
  lastServiceDate: string;
  nextServiceDate: string;
  notes: string;
};

export const EMPTY_EQUIPMENT_VALUES: EquipmentFormValues = {
  customerId: null,
  siteId: null,
  productId: null,
  serialNo: '',
  runningHours: '',
  status: 'running',
  installDate: '',
  lastServiceDate: '',
  nextServiceDate: '',
  notes: '',
};

export const runningHoursSchema = number()
  .transform((_value, text: string) => parseDecimalInput(text))
  .typeError('Enter a number, like 5,200.')
  .required('Enter the running hours.')
  .min(0, "Running hours can't be negative.")
  .lessThan(1_000_000, 'Running hours must be less than 10,00,000.');

export const equipmentSchema = object({
  customerId: mixed<SelectOption>().required('Choose a customer.'),
  siteId: mixed<SelectOption>().required('Choose a site.'),
  productId: mixed<SelectOption>().required('Choose a model.'),
  serialNo: string().trim().required('Enter the serial number.'),
  runningHours: runningHoursSchema,
});

export function toEquipmentFormValues(equipment: Equipment): EquipmentFormValues {
  const { site, product, status } = equipment;
  return {
    customerId: { id: equipment.customerId, label: equipment.customerName },
    siteId: toSiteOption(site),
    productId: toProductOption(product),
    serialNo: equipment.serialNo,
    runningHours: String(equipment.runningHours),
    // The form hides the status of decommissioned equipment, so that value is never sent.
    status: status === 'decommissioned' ? 'running' : status,
    installDate: equipment.installDate ?? '',
    lastServiceDate: '',
    nextServiceDate: equipment.nextServiceDate ?? '',
    notes: equipment.notes,
  };
}

export function buildCreateRequest(values: EquipmentFormValues): EquipmentCreateRequest {
  const { customerId, siteId, productId, serialNo, runningHours } = equipmentSchema.cast(values);
  return {
    customerId: customerId.id,
    siteId: siteId.id,
    productId: productId.id,
    serialNo,
    runningHours,
    installDate: values.installDate || null,
    lastServiceDate: values.lastServiceDate || null,
    nextServiceDate: values.nextServiceDate || null,
    notes: values.notes,
  };
}

export function buildUpdateRequest(values: EquipmentFormValues): PatchedEquipmentUpdateRequest {
  const { siteId, productId, serialNo, installDate, nextServiceDate, notes } =
    buildCreateRequest(values);
  return {
    siteId,
    productId,
    serialNo,
    installDate,
    nextServiceDate,
    notes,
    status: values.status,
  };
}
