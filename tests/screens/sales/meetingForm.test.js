import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, typeText } from '../../support/renderApp';
import { fillNewMeeting, renderSalesApp, saveNewMeeting } from '../../support/sales';

function getSentMeetings(network) {
  return network.getRequests('POST /meetings').map(({ body }) => body);
}

async function restartOffline() {
  const { network, restartApp } = await renderSalesApp();
  await advanceTime(2000);
  network.isOffline = true;
  await restartApp();
}

test('sends the meeting with the current time, a normalised mobile and the location', async () => {
  const { network } = await renderSalesApp();

  await saveNewMeeting();

  expect(getSentMeetings(network)).toMatchObject([
    {
      companyName: 'Bhima Castings',
      customerId: null,
      contactMobile: '+919800000042',
      at: '2027-01-11T03:30:00.000Z',
      lat: 18.6,
      lng: 73.8,
      enquiry: null,
    },
  ]);
});

test('a double tap saves one meeting', async () => {
  const { network } = await renderSalesApp();
  await fillNewMeeting();

  fireEvent.press(screen.getByRole('button', { name: 'Save meeting' }));
  await pressButton('Save meeting');

  expect(getSentMeetings(network)).toHaveLength(1);
});

test.each([
  ['Company', ' ', 'Enter the company.'],
  ['Contact mobile', '98000', 'Enter one valid mobile number.'],
  ['Quantity', '1.5', 'Enter a whole number from 1 to 999.'],
  ['Budget', 'a lot', 'Enter an amount in rupees, such as 12,50,000.'],
])('%s %j shows an error', async (label, text, expectedError) => {
  await renderSalesApp();
  await fillNewMeeting();
  await pressButton('Add enquiry');
  await typeText(label, text);

  await pressButton('Save meeting');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test.each(['1250000', '12,50,000', '₹ 12,50,000'])('budget %j is echoed in lakh', async (text) => {
  await renderSalesApp();
  await pressButton('New meeting');
  await pressButton('Add enquiry');

  await typeText('Budget', text);

  expect(screen.getByText('₹12.5 lakh')).toBeOnTheScreen();
});

test('a fully typed customer name links the customer', async () => {
  const { network } = await renderSalesApp();
  await fillNewMeeting(' kaveri textiles');

  await pressButton('Save meeting');

  expect(getSentMeetings(network)).toMatchObject([{ customerId: 'customer-1' }]);
});

test('customers are searchable after an offline restart', async () => {
  await restartOffline();
  await fillNewMeeting('tex');

  await pressButton('Kaveri Textiles');

  expect(screen.getByText('Existing customer')).toBeOnTheScreen();
});

test('products are searchable after an offline restart', async () => {
  await restartOffline();
  await pressButton('New meeting');
  await pressButton('Add enquiry');
  await pressButton(/^Model:/);

  await typeText('Model or category', 'dryer');

  expect(screen.getByText('Vayu D60')).toBeOnTheScreen();
  expect(screen.queryByText('Vayu S22')).toBeNull();
});

test('a slow location fix is added to the saved meeting', async () => {
  const { device, network } = await renderSalesApp();
  let resolveFix;
  device.location.getCoordinates.mockReturnValue(new Promise((resolve) => (resolveFix = resolve)));
  await saveNewMeeting();
  expect(screen.getByText('Finding location…')).toBeOnTheScreen();

  await act(async () => resolveFix({ lat: 19, lng: 74 }));
  await advanceTime();

  expect(getSentMeetings(network)).toMatchObject([{ lat: 19, lng: 74 }]);
});

test('a restart during the location fix does not lose the meeting', async () => {
  const { device, network, restartApp } = await renderSalesApp();
  device.location.getCoordinates.mockReturnValue(new Promise(() => undefined));
  await saveNewMeeting();

  await restartApp();
  await advanceTime(60_000);

  expect(getSentMeetings(network)).toMatchObject([{ companyName: 'Bhima Castings' }]);
});

test('a meeting restored after a restart keeps its input and its time', async () => {
  const { network, restartApp } = await renderSalesApp();
  await fillNewMeeting('Bhima Castings');
  jest.setSystemTime(new Date('2027-01-11T17:00:00+05:30'));
  await restartApp();
  await pressButton('New meeting');

  await pressButton('Save meeting');

  expect(getSentMeetings(network)).toMatchObject([
    { companyName: 'Bhima Castings', at: '2027-01-11T03:30:00.000Z' },
  ]);
});

test('the form is empty after a meeting is saved', async () => {
  await renderSalesApp();
  await saveNewMeeting();

  await pressButton('New meeting');

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('');
});

test('a denied location shows the note', async () => {
  const { device } = await renderSalesApp({ isOffline: true });
  device.location.getCoordinates.mockResolvedValue(null);

  await saveNewMeeting();

  expect(screen.getByText('Location not captured')).toBeOnTheScreen();
});

test('a full disk keeps the form with a message', async () => {
  const { device } = await renderSalesApp();
  await fillNewMeeting();
  await advanceTime(2000);
  const connection = await device.openDatabase('user-1.db');
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Save meeting');

  expect(screen.getByText(/Free up storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Bhima Castings');
});
