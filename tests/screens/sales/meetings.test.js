import { screen } from '@testing-library/react-native';

import { buildErrorResponse, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { advanceTime, pressButton, typeText } from '../../support/renderApp';
import { buildEnquiry, buildMeeting, renderSalesApp, saveNewMeeting } from '../../support/sales';

async function openMeeting(meeting = buildMeeting(), routes) {
  const app = await renderSalesApp({ meetings: [meeting], routes });
  await pressButton(/Indus Polymers/);
  return app;
}

async function openRejectedUpload() {
  const createMeeting = jest
    .fn(({ body }) => ({ id: body.id }))
    .mockReturnValueOnce(buildErrorResponse(400, 'Enter one valid mobile number.'));
  const app = await renderSalesApp({ routes: { 'POST /meetings': createMeeting } });
  await saveNewMeeting();
  await pressButton(/1 meeting couldn't be sent/);
  return app;
}

test.each([
  [null, 'No enquiry'],
  ['quoted', 'Quoted'],
])('the list shows the date and outcome %s', async (outcome, expectedLabel) => {
  await renderSalesApp({ meetings: [buildMeeting({ outcome })] });

  expect(screen.getByText('Wed 6 Jan')).toBeOnTheScreen();
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('an empty list offers the form', async () => {
  await renderSalesApp();

  await pressButton('Record a meeting');

  expect(screen.getByLabelText('Company')).toBeOnTheScreen();
});

test('offline, search runs on the cached list', async () => {
  const meetings = [buildMeeting(), buildMeeting({ id: 'meeting-2', companyName: 'Koyna Cables' })];
  const { network } = await renderSalesApp({ meetings });
  network.isOffline = true;

  await typeText('Company or contact', 'koyna');

  expect(screen.getByText('Koyna Cables')).toBeOnTheScreen();
  expect(screen.queryByText('Indus Polymers')).toBeNull();
});

test('a meeting saved offline is listed as queued after a restart', async () => {
  const { restartApp } = await renderSalesApp({ isOffline: true });
  await saveNewMeeting();

  await restartApp();

  expect(screen.getByRole('button', { name: /Bhima Castings/ })).toHaveTextContent(/Queued/);
});

test('a sent meeting stays listed if the list cannot be refreshed', async () => {
  await renderSalesApp({ routes: { 'GET /meetings': NETWORK_FAILURE } });

  await saveNewMeeting();

  expect(screen.getByRole('button', { name: /Bhima Castings/ })).not.toHaveTextContent(/Queued/);
});

test('a deleted queued meeting is never sent', async () => {
  const { network } = await renderSalesApp({ isOffline: true });
  await saveNewMeeting();
  await pressButton(/Bhima Castings/);

  await pressButton('Delete meeting');
  await pressButton('Delete');
  network.isOffline = false;
  await advanceTime(20_000);

  expect(network.getRequests('POST /meetings')).toEqual([]);
});

test('a corrected meeting is sent with its id and location', async () => {
  const { network } = await openRejectedUpload();

  await pressButton('Edit meeting');
  await typeText('Contact mobile', '9800000043');
  await pressButton('Save meeting');

  const [rejected, corrected] = network.getRequests('POST /meetings');
  expect(corrected.body).toEqual({ ...rejected.body, contactMobile: '+919800000043' });
});

test('a rejected meeting can be discarded', async () => {
  await openRejectedUpload();

  await pressButton('Delete meeting');
  await pressButton('Delete');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('the contact of a listed meeting can be called offline', async () => {
  const { device, network } = await renderSalesApp({ meetings: [buildMeeting()] });
  network.isOffline = true;
  await pressButton(/Indus Polymers/);

  await pressButton('Call Farah Sheikh');

  expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:+919800000042');
});

test('deletion warns that the enquiry is deleted too', async () => {
  const { network } = await openMeeting(buildMeeting({ enquiries: [buildEnquiry()] }));

  await pressButton('Delete meeting');
  expect(screen.getByText(/also deletes 1 enquiry/)).toBeOnTheScreen();
  await pressButton('Delete');

  expect(network.getRequests('DELETE /meetings/meeting-1')).toHaveLength(1);
});

test('Delete is not offered after seven days', async () => {
  await openMeeting(buildMeeting({ deletableUntil: '2027-01-11T08:59:00+05:30' }));

  expect(screen.getByText('New moulding line.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete meeting' })).toBeNull();
});

test('an enquiry can be added to a stored meeting', async () => {
  const route = 'POST /meetings/meeting-1/enquiries';
  const { network } = await openMeeting(buildMeeting(), { [route]: buildEnquiry() });
  await pressButton(/Add enquiry/);
  await typeText('Budget', '12,50,000');

  await pressButton('Save enquiry');

  expect(network.getRequests(route)).toMatchObject([{ body: { quantity: 1, budget: 1250000 } }]);
});
