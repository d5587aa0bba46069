import { randomUUID } from 'node:crypto';

import { ACCOUNTS, createApiClient } from './api';
import { getButton, openTab, pressInDialog } from './app';

export function generateSerialNo() {
  return `VS22-${randomUUID().slice(0, 6).toUpperCase()}`;
}

/** Registers equipment with a unique serial number for the company of `customerEmail`. */
export async function registerEquipment(customerEmail = ACCOUNTS.otherCustomer) {
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  const { customerId } = (await createApiClient(customerEmail)).user;
  const sites = await coordinator.getJson(`/sites?customerId=${customerId}`);
  const products = await coordinator.getJson('/products?search=S22');
  return coordinator.postJson('/equipment', {
    customerId,
    siteId: sites.results[0].id,
    productId: products.results[0].id,
    serialNo: generateSerialNo(),
    runningHours: 52_000,
  });
}

export async function chooseOption(page, fieldName, optionName) {
  await getButton(page, fieldName).click();
  await pressInDialog(page, optionName);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function openJobDetail(page, { number }) {
  await openTab(page, 'Jobs');
  await page.getByRole('searchbox', { name: /^Job/ }).fill(`Job ${number}`);
  await getButton(page, new RegExp(`Job ${number}`)).click();
}

export async function openEquipment(page, { serialNo }) {
  await page.getByRole('searchbox', { name: /^Serial/ }).fill(serialNo);
  await getButton(page, new RegExp(serialNo)).click();
}
