import { randomInt, randomUUID } from 'node:crypto';

import { ACCOUNTS, createApiClient } from './api';
import { generateSerialNo } from './dispatch';
import { addDays, getDay } from '../../src/utils/dates';

/** Creates a customer with a unique name and one site that has `equipmentCount` due units. */
export async function createDueSite(
  equipmentCount,
  { namePrefix = 'Warna Sugar', label = 'Boiler house' } = {},
) {
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  const searchTerm = randomUUID().slice(0, 8);
  const customer = await coordinator.postJson('/customers', {
    companyName: `${namePrefix} ${searchTerm}`,
    sites: [{ label, address: 'MIDC Shiroli, Kolhapur' }],
    contacts: [{ name: 'Uday Patil', mobile: `+9196${randomInt(10_000_000, 100_000_000)}` }],
  });
  const products = await coordinator.getJson('/products?search=S22');
  const equipment = await Promise.all(
    Array.from({ length: equipmentCount }, (_, index) =>
      coordinator.postJson('/equipment', {
        customerId: customer.id,
        siteId: customer.sites[0].id,
        productId: products.results[0].id,
        serialNo: generateSerialNo(),
        runningHours: 4000,
        nextServiceDate: addDays(getDay(), 12 + index),
      }),
    ),
  );
  return { coordinator, searchTerm, equipment };
}

/** Creates a site, as `createDueSite` does, whose only unit is down. */
export async function createDownEquipment(names) {
  const site = await createDueSite(1, names);
  const [{ id }] = site.equipment;
  await site.coordinator.requestJson('PATCH', `/equipment/${id}`, { status: 'down' });
  return site;
}

export function getSearchBox(page) {
  return page.getByRole('searchbox', { name: 'Serial, model or customer' });
}
