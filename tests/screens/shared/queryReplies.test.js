import { screen } from '@testing-library/react-native';

import { loseNextResponse } from '../../support/fakeNetwork';
import { buildQuery, openThread } from '../../support/queries';
import { openRoute, pressButton, typeText } from '../../support/renderApp';

async function sendReply(text) {
  await typeText('Reply', text);
  await pressButton('Send reply');
}

test('two replies with the same text are two messages', async () => {
  await openThread();

  await sendReply('Yes');
  await sendReply('Yes');

  expect(screen.getAllByText('Yes')).toHaveLength(2);
});

test('a reply retried after a lost response appears once', async () => {
  const { network } = await openThread();
  loseNextResponse(network, 'POST /queries/*/messages');
  await sendReply('Yes');

  await pressButton('Send reply');

  expect(screen.getAllByText('Yes')).toHaveLength(1);
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

test('a failed reply keeps its text and photo', async () => {
  const { network } = await openThread();
  await pressButton('Add photos');
  await pressButton('Camera');
  network.isOffline = true;

  await sendReply('Here it is');

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Here it is');
  expect(screen.getByRole('button', { name: 'Remove Photo 1' })).toBeOnTheScreen();
});

test('an unsent reply and its photo are restored after a restart', async () => {
  const { restartApp } = await openThread();
  await pressButton('Add photos');
  await pressButton('Camera');
  await typeText('Reply', 'Here it is');

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-1' });
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Here it is');
  expect(screen.getByRole('button', { name: 'Remove Photo 1' })).toBeOnTheScreen();
});

test('an unsent reply is not restored in another thread', async () => {
  const { network, restartApp } = await openThread();
  network.routes['GET /queries/query-2'] = buildQuery({ id: 'query-2' });
  await typeText('Reply', 'Here it is');

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-2' });
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

test('a restored reply says that only its photo is unsent', async () => {
  const { network, restartApp } = await openThread();
  await pressButton('Add photos');
  await pressButton('Camera');
  loseNextResponse(network, 'POST /attachments');
  await sendReply('Here it is');

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-1' });
  expect(screen.getByText(/Your text was sent, but a photo wasn't/)).toBeOnTheScreen();
});

test.each([
  ['sent', ['Send reply']],
  ['discarded', ['Go back', 'Discard']],
])('a %s reply is not restored', async (_state, buttonNames) => {
  const { restartApp } = await openThread();
  await typeText('Reply', 'Here it is');
  for (const name of buttonNames) await pressButton(name);

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-1' });
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

test('leaving with an unsent reply asks first', async () => {
  await openThread();
  await typeText('Reply', 'One more thing');

  await pressButton('Go back');

  expect(screen.getByText('Discard your reply?')).toBeOnTheScreen();
});
