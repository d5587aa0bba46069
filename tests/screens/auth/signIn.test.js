import { screen } from '@testing-library/react-native';

import { buildUser } from '../../support/builders';
import { buildErrorResponse, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { advanceTime, pressButton, renderApp, typeText } from '../../support/renderApp';

async function requestCode(routes, email = 'arjun@plenum.test') {
  const app = await renderApp({
    user: null,
    routes: {
      'POST /auth/start': { challengeId: 'challenge-1' },
      'POST /auth/verify': { token: 'new-token' },
      'GET /me': buildUser(),
      ...routes,
    },
  });
  await typeText('Email', email);
  await pressButton('Sign in');
  return app;
}

test('a correct code stores the token in secure storage', async () => {
  const { device } = await requestCode();

  await typeText('6-digit code', '123456');

  expect(JSON.parse(await device.tokenStorage.readSession()).token).toBe('new-token');
});

test('a pasted code is submitted without its surrounding text', async () => {
  const { network } = await requestCode();

  await typeText('6-digit code', 'Your code is 123 456.');

  expect(network.getRequests('POST /auth/verify')).toMatchObject([
    { body: { challengeId: 'challenge-1', code: '123456' } },
  ]);
});

test.each(["That code isn't right.", 'This code has expired.'])(
  'shows the rejection "%s"',
  async (message) => {
    await requestCode({ 'POST /auth/verify': buildErrorResponse(400, message, { field: 'code' }) });

    await typeText('6-digit code', '123456');

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

test('a resent code is verified against the new challenge', async () => {
  const { network } = await requestCode();
  network.routes['POST /auth/start'] = { challengeId: 'challenge-2' };
  await advanceTime(30_000);
  await pressButton('Send a new code');

  await typeText('6-digit code', '123456');

  expect(network.getRequests('POST /auth/verify')[0].body.challengeId).toBe('challenge-2');
});

test('an unreachable server shows a retry message', async () => {
  await requestCode({ 'POST /auth/start': NETWORK_FAILURE });

  expect(
    screen.getByText("We can't reach the server. Check your connection and try again."),
  ).toBeOnTheScreen();
});

test('a malformed address shows a field error', async () => {
  await requestCode({}, 'arjun@');

  expect(screen.getByText('Enter an email address like name@company.com.')).toBeOnTheScreen();
});
