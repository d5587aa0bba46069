import type { EquipmentSummary } from '../types/api';
import type { SelectOption } from '../types/list';

export function toEquipmentOption(equipment: EquipmentSummary): SelectOption {
  return {
    id: equipment.id,
    label: formatEquipmentName(equipment),
    description: `${equipment.customerName} · ${equipment.site.label}`,
  };
}

/** `Vayu S22 · VS22-10482` */
export function formatEquipmentName(
  equipment: Pick<EquipmentSummary, 'product' | 'serialNo'>,
): string {
  return `${equipment.product.model} · ${equipment.serialNo}`;
}
