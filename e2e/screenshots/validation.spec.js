import { ACCOUNTS, cancelJob, createApiClient, createJob } from '../support/api';
import { getButton, getField, launchApp, openScreen, pressInDialog, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { registerEquipment } from '../support/dispatch';
import { createVisitor, findRequest, openCustomer } from '../support/onboarding';
import { openReportEditor } from '../support/reportEditor';
import { createMeeting } from '../support/sales';

/** Fills the open form with `textByField`, submits it and captures its errors. */
async function captureErrors(page, name, submitLabel, textByField = {}) {
  for (const [field, text] of Object.entries(textByField)) await getField(page, field).fill(text);
  await getButton(page, submitLabel).click();
  await captureScreen(page, name);
}

async function discardForm(page) {
  await getButton(page, 'Go back').click();
  await pressInDialog(page, 'Discard');
}

test("the customer's forms", async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await openScreen(page, 'Profile', ['Edit profile']);
  await captureErrors(page, 'profile', 'Save profile', { 'Full name': '' });
  await discardForm(page);
  await openScreen(page, 'Equipment', [/VP5-22031/, 'Edit unit']);
  await captureErrors(page, 'unit', 'Save changes', { 'Site name': '' });
});

test("the coordinator's customer forms", async ({ page }) => {
  await openCustomer(page, 'Kaveri Textiles');
  await getButton(page, 'Add site').click();
  await captureErrors(page, 'site', 'Save site');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Add contact').click();
  await captureErrors(page, 'contact', 'Save contact', { 'Mobile number': '98000' });
  await discardForm(page);
  await getButton(page, 'Edit customer').click();
  await captureErrors(page, 'customer', 'Save customer', { 'Company name': '' });
});

test('the rejection sheet', async ({ page }) => {
  await findRequest(page, { signInEmail: await createVisitor() });
  await getButton(page, 'Review').click();
  await getButton(page, 'Reject').click();
  await captureErrors(page, 'rejection', 'Reject request');
});

test('the enquiry form', async ({ page }) => {
  const client = await createApiClient(ACCOUNTS.salesEngineer);
  const { companyName } = await createMeeting(client, { enquiry: null });
  await launchApp(page, ACCOUNTS.salesEngineer);
  await openScreen(page, 'Meetings', [new RegExp(companyName), /^Add enquiry/]);
  await captureErrors(page, 'enquiry', 'Save enquiry', { Quantity: '0', Budget: '1.2.3' });
});

test('the report editor', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await launchApp(page, ACCOUNTS.engineer);
  await openReportEditor(page, job);
  await getButton(page, 'Summary').click();
  await captureErrors(page, 'editor-parameters', 'Submit report', { 'Running hours': '10' });
  await getButton(page, 'Summary').click();
  await captureScreen(page, 'editor-summary');
  await cancelJob(job);
});
