import { act, screen } from '@testing-library/react-native';

import { buildEquipment, buildUser, buildVisitor } from '../../support/builders';
import { buildPage, buildResponse, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { UNCONFIRMED_LINK } from '../../support/onboardingBuilders';
import { advanceTime, pressButton, renderApp, typeText } from '../../support/renderApp';

async function openProfile(user, routes) {
  const app = await renderApp({ user, routes });
  await pressButton('Open profile');
  return app;
}

async function readStoredCache(device) {
  const connection = await device.openDatabase('visitor-1.db');
  return JSON.stringify(await connection.getAllAsync('SELECT value FROM query_cache', []));
}

test('an edited name is sent with the rest of the profile', async () => {
  const { network } = await openProfile(buildVisitor(), { 'PUT /profile': buildVisitor() });
  await pressButton('Edit profile');
  await typeText('Full name', 'रोहन शाह');

  await pressButton('Save profile');

  expect(network.getRequests('PUT /profile')[0].body).toEqual({
    name: 'रोहन शाह',
    mobile: '+91 98000 00001',
    companyName: 'Shree Packaging',
    email: '',
  });
});

test('a rejected visitor reads the reason', async () => {
  await openProfile(buildVisitor({ onboardingStatus: 'rejected', rejectReason: 'Wrong number.' }));

  expect(screen.getByText('Wrong number.')).toBeOnTheScreen();
});

test('a waiting visitor gets the customer tabs without any action', async () => {
  const { network } = await renderApp({ user: buildVisitor() });
  network.routes['GET /me'] = buildVisitor({ ...UNCONFIRMED_LINK, isLinkConfirmed: true });

  await advanceTime(30_000);
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Equipment' })).toBeOnTheScreen();
});

test("unlinking deletes the company's cached records and files", async () => {
  const { device, network } = await renderApp({
    user: buildVisitor(UNCONFIRMED_LINK),
    routes: { 'GET /equipment': buildPage([buildEquipment({ serialNo: 'VS22-10482' })]) },
  });
  await advanceTime(2000);
  expect(await readStoredCache(device)).toContain('VS22-10482');
  network.routes['GET /me'] = buildVisitor({ onboardingStatus: 'rejected' });

  act(() => device.networkEvents.emit(true));
  await advanceTime(2000);

  expect(await readStoredCache(device)).not.toContain('VS22-10482');
  expect(device.files.clearDownloads).toHaveBeenCalled();
});

test('deleting the account ends the session', async () => {
  const { device } = await openProfile(buildVisitor(), { 'DELETE /account': buildResponse(204) });
  await pressButton('Delete account');

  await pressButton('Delete for good');

  expect(await device.tokenStorage.readSession()).toBeNull();
});

test('a failed deletion keeps the session', async () => {
  const { device } = await openProfile(buildVisitor(), { 'DELETE /account': NETWORK_FAILURE });
  await pressButton('Delete account');

  await pressButton('Delete for good');

  expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
  expect(await device.tokenStorage.readSession()).not.toBeNull();
});

test('staff cannot delete their account', async () => {
  await openProfile(buildUser());

  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});

test.each([UNCONFIRMED_LINK, { role: 'sales_engineer' }])(
  'a $role has a Products row',
  async (fields) => {
    await openProfile(buildUser(fields));

    expect(screen.getByRole('button', { name: /Products/ })).toBeOnTheScreen();
  },
);
