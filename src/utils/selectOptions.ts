import { formatEquipmentName } from './equipment';
import type { EquipmentSummary, ProductSummary, Site } from '../types/api';
import type { SelectOption } from '../types/list';

export function toEquipmentOption(equipment: EquipmentSummary): SelectOption {
  return {
    id: equipment.id,
    label: formatEquipmentName(equipment),
    description: `${equipment.customerName} · ${equipment.site.label}`,
  };
}

export function toProductOption({ id, model, category }: ProductSummary): SelectOption {
  return { id, label: model, description: category };
}

export function toSiteOption({ id, label, address }: Site): SelectOption {
  return { id, label, description: address };
}
