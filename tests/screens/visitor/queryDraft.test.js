import { act, screen } from '@testing-library/react-native';

import { buildCustomerUser, buildVisitor } from '../../support/builders';
import {
  buildErrorResponse,
  buildResponse,
  loseNextResponse,
  NO_RESPONSE,
} from '../../support/fakeNetwork';
import { fillQueryForm, renderQueryApp } from '../../support/queries';
import { advanceTime, openRoute, pressButton, typeText } from '../../support/renderApp';

function openQueryForm() {
  return openRoute('QueryForm', {});
}

async function restartInQueryForm({ restartApp }) {
  await restartApp();
  await openQueryForm();
}

/** Makes the app refetch its user and receive `response`. */
async function refreshUser({ device, network }, response) {
  network.routes['GET /me'] = response;
  act(() => device.networkEvents.emit(true));
  await advanceTime();
}

/** Sends the form and leaves it. The request succeeds after 10 s. */
async function leaveDuringSlowSend({ network }) {
  const raiseQuery = network.routes['POST /queries'];
  network.routes['POST /queries'] = (request) =>
    new Promise((resolve) => setTimeout(() => resolve(raiseQuery(request)), 10_000));
  await pressButton('Send query');
  await pressButton('Go back');
  await pressButton('Leave');
}

test('a query restored after a restart is sent with its text, product and photo', async () => {
  const app = await fillQueryForm('Please send a quote.');
  await pressButton('Camera');
  await restartInQueryForm(app);

  await pressButton('Send query');

  expect(app.network.getRequests('POST /queries')).toMatchObject([
    { body: { subject: 'Price', message: 'Please send a quote.', productId: 'product-1' } },
  ]);
  expect(app.network.getRequests('POST /attachments')).toMatchObject([
    { body: { file: 'file:///photo.heic.compressed' } },
  ]);
});

test('approval keeps the unsent query', async () => {
  const app = await fillQueryForm('Please send a quote.');

  await refreshUser(app, buildCustomerUser({ id: 'visitor-1' }));

  await openQueryForm();
  expect(screen.getByText('Draft restored')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please send a quote.');
});

test.each([
  ['visitor-1', 'Please send a quote.'],
  ['visitor-2', ''],
])("after visitor-1's session expires, %s finds the message %j", async (id, expectedMessage) => {
  const app = await fillQueryForm('Please send a quote.');
  await refreshUser(app, buildErrorResponse(401, 'Invalid token.'));
  screen.unmount();

  await renderQueryApp({ user: buildVisitor({ id }), device: app.device });

  await openQueryForm();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedMessage);
});

test('a query sent again after a lost response and a restart repeats its id', async () => {
  const app = await fillQueryForm();
  loseNextResponse(app.network, 'POST /queries');
  await pressButton('Send query');
  await restartInQueryForm(app);

  await pressButton('Send query');

  const [first, second] = app.network.getRequests('POST /queries');
  expect(second.body.id).toBe(first.body.id);
});

test('an edit sent again after a lost response and a restart repeats its id', async () => {
  const app = await fillQueryForm();
  loseNextResponse(app.network, 'POST /queries');
  await pressButton('Send query');
  await typeText('Message', 'Please quote for two.');
  loseNextResponse(app.network, 'POST /queries/*/messages');
  await pressButton('Send query');
  await restartInQueryForm(app);

  await pressButton('Send query');

  const [first, second] = app.network.getRequests('POST /queries/*/messages');
  expect(second.body.id).toBe(first.body.id);
});

test('a send that fails after the user has left keeps the draft', async () => {
  const { network } = await fillQueryForm('Please send a quote.');
  network.routes['POST /queries'] = NO_RESPONSE;
  await pressButton('Send query');
  await pressButton('Go back');
  await pressButton('Leave');

  await advanceTime(15_000);

  await pressButton('Raise query');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please send a quote.');
});

test.each([
  ['sending', ['Send query']],
  ['leaving', ['Go back', 'Discard']],
  ['starting again', ['Start again', 'Discard']],
])('%s deletes a restored draft and its photo', async (_action, buttonNames) => {
  const app = await fillQueryForm();
  await pressButton('Camera');
  await restartInQueryForm(app);

  for (const name of buttonNames) await pressButton(name);

  await restartInQueryForm(app);
  expect(screen.queryByText('Draft restored')).toBeNull();
  expect(app.device.storedFiles.size).toBe(0);
});

test('starting again empties the form', async () => {
  await restartInQueryForm(await fillQueryForm());

  await pressButton('Start again');
  await pressButton('Discard');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('deleting the account deletes the draft from the phone', async () => {
  const { device, network, restartApp } = await fillQueryForm();
  network.routes['DELETE /account'] = buildResponse(204);
  await restartApp();
  await pressButton('Open profile');

  await pressButton('Delete account');
  await pressButton('Delete for good');

  const connection = await device.openDatabase('visitor-1.db');
  expect(await connection.getAllAsync('SELECT * FROM form_drafts', [])).toEqual([]);
});

test('a full disk shows a warning and keeps the text in the form', async () => {
  const { device } = await fillQueryForm();
  await advanceTime(2000);
  const connection = await device.openDatabase('visitor-1.db');
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await typeText('Message', 'Please quote for two.');

  expect(screen.getByText(/Couldn't keep a draft/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please quote for two.');
});

test('a send that ends after the user has started another query keeps the new draft', async () => {
  const app = await fillQueryForm('Please send a quote.');
  await leaveDuringSlowSend(app);
  await pressButton('Raise query');
  await pressButton('Start again');
  await pressButton('Discard');
  await typeText('Message', 'Do you sell dryers?');
  await pressButton('Camera');

  await advanceTime(10_000);

  await restartInQueryForm(app);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Do you sell dryers?');
  expect(app.device.storedFiles.size).toBe(1);
});

test('a send that succeeds after the user has left deletes the draft', async () => {
  const app = await fillQueryForm();
  await leaveDuringSlowSend(app);

  await advanceTime(10_000);

  await openQueryForm();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
