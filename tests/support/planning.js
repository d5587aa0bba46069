import { buildEquipment } from './builders';

export function buildDueSite(equipmentCount, overrides) {
  return {
    id: 'site-1',
    label: 'Spinning unit',
    customerId: 'customer-1',
    customerName: 'Kaveri Textiles',
    equipment: Array.from({ length: equipmentCount }, (_, index) =>
      buildEquipment({
        id: `equipment-${index + 1}`,
        serialNo: `SN-${101 + index}`,
        nextServiceDate: '2027-01-09',
      }),
    ),
    ...overrides,
  };
}

export function buildFlaggedReading(overrides) {
  return {
    key: 'pressure',
    label: 'Pressure',
    unit: 'bar',
    min: 6,
    max: 10,
    value: 12,
    outOfRange: true,
    drift: null,
    ...overrides,
  };
}

export function buildFindings(overrides) {
  return {
    id: 'equipment-1',
    equipment: buildEquipment(),
    downSince: null,
    reportId: 'report-1',
    reportedAt: '2027-01-08T15:00:00+05:30',
    failedItems: [{ key: 'air_filter', label: 'Air filter', result: 'failed', comment: 'Torn.' }],
    flaggedReadings: [],
    ...overrides,
  };
}
