import type { EquipmentSummary } from '../types/api';

/** `Vayu S22 · VS22-10482` */
export function formatEquipmentName(
  equipment: Pick<EquipmentSummary, 'product' | 'serialNo'>,
): string {
  return `${equipment.product.model} · ${equipment.serialNo}`;
}
