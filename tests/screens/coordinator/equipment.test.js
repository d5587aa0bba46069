import { screen } from '@testing-library/react-native';

import { buildEquipment } from '../../support/builders';
import { renderCoordinatorTab } from '../../support/dispatch';
import { buildErrorResponse, getLastParams } from '../../support/fakeNetwork';
import { openRoute, pressButton, pressRadio, typeText } from '../../support/renderApp';

async function renderEquipmentList(routes) {
  const app = await renderCoordinatorTab('Dashboard', {
    'GET /equipment/equipment-1': buildEquipment(),
    'POST /equipment': buildEquipment(),
    'POST /equipment/equipment-1/*': buildEquipment(),
    'PATCH /equipment/equipment-1': buildEquipment(),
    ...routes,
  });
  await pressButton('Equipment');
  return app;
}

async function openEquipment() {
  const app = await renderEquipmentList();
  await pressButton(/VS22-10482/);
  return app;
}

async function fillRegistrationForm(runningHours = '5,200') {
  await pressButton('New unit');
  await pressButton(/^Customer:/);
  await pressButton('Kaveri Textiles');
  await pressButton(/^Site:/);
  await pressButton(/Spinning unit/);
  await pressButton(/^Model:/);
  await pressButton(/Vayu S22/);
  await typeText('Serial number', ' 004512 ');
  await typeText('Running hours', runningHours);
}

test.each([
  [{ isDueSoon: true }, { isDueSoon: true }],
  [{ status: 'down' }, { status: 'down' }],
  [{ customer: { id: 'customer-1', label: 'Kaveri Textiles' } }, { customerId: 'customer-1' }],
])('route params %j filter the list', async (routeParams, expectedParams) => {
  const { network } = await renderCoordinatorTab('Jobs');

  await openRoute('EquipmentList', routeParams);

  expect(getLastParams(network, '/equipment')).toEqual(expectedParams);
});

test('registration sends normalised input', async () => {
  const { network } = await renderEquipmentList();
  await fillRegistrationForm();

  await pressButton('Add unit');

  expect(network.getRequests('POST /equipment')[0].body).toMatchObject({
    customerId: 'customer-1',
    siteId: 'site-1',
    productId: 'product-1',
    serialNo: '004512',
    runningHours: 5200,
    installDate: null,
  });
});

test.each([
  ['', 'Enter the running hours.'],
  ['7.5.1', 'Enter a number, like 5,200.'],
  ['-1', "Running hours can't be negative."],
])('registration rejects running hours of "%s"', async (text, expectedMessage) => {
  await renderEquipmentList();
  await pressButton('New unit');
  await typeText('Running hours', text);

  await pressButton('Add unit');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a duplicate serial number keeps the input', async () => {
  await renderEquipmentList({
    'POST /equipment': buildErrorResponse(400, 'Already registered.', { field: 'serialNo' }),
  });
  await fillRegistrationForm();

  await pressButton('Add unit');

  expect(screen.getByText('Already registered.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Running hours')).toHaveDisplayValue('5,200');
});

test('changing the customer clears the site', async () => {
  await renderEquipmentList();
  await fillRegistrationForm();

  await pressButton(/^Customer:/);
  await pressButton('Mula Pharma');

  expect(screen.getByRole('button', { name: 'Site: Choose a site' })).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const { network } = await openEquipment();
  await pressButton('Edit unit');
  await pressButton('Clear Install date');

  await pressButton('Save changes');

  expect(network.getRequests('PATCH /equipment/*')[0].body).toEqual({ installDate: null });
});

test('an hours correction sends its reason', async () => {
  const { network } = await openEquipment();
  await pressButton('Manage');
  await pressButton(/Correct running hours/);
  await typeText('Correct reading', '0');
  await pressRadio('Meter replaced');

  await pressButton('Save correction');

  expect(network.getRequests('POST /equipment/*/correct-hours')[0].body).toMatchObject({
    runningHours: 0,
    reason: 'Meter replaced',
  });
});

test('decommissioning warns of open jobs first', async () => {
  const { network } = await openEquipment();
  await pressButton('Manage');

  await pressButton(/Decommission/);

  expect(screen.getByText(/2 open jobs will be cancelled/)).toBeOnTheScreen();
  expect(network.getRequests('POST /equipment/*/decommission')).toEqual([]);
});
