import { screen } from '@testing-library/react-native';

import { buildVisitor } from '../../support/builders';
import { loseNextResponse } from '../../support/fakeNetwork';
import { fillQueryForm, renderQueryApp } from '../../support/queries';
import { pressButton, typeText } from '../../support/renderApp';

test.each([
  ['Write at least 10 characters.', '  12345678  '],
  ['Write at most 2,000 characters.', 'x'.repeat(2001)],
])('an invalid length shows "%s"', async (expectedError, message) => {
  await fillQueryForm(message);

  await pressButton('Send query');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('the counter counts an emoji as one character', async () => {
  await fillQueryForm('Thanks 😀');

  expect(screen.getByText('8 / 2,000')).toBeOnTheScreen();
});

test('a failed send keeps the text and the compressed photo for the retry', async () => {
  const { network } = await fillQueryForm();
  await pressButton('Camera');
  network.isOffline = true;
  await pressButton('Send query');
  network.isOffline = false;

  await pressButton('Send query');

  const [{ body }] = network.getRequests('POST /queries');
  expect(body).toMatchObject({ message: 'Please send a quote.', productId: 'product-1' });
  expect(network.getRequests('POST /attachments')).toMatchObject([
    { body: { parentType: 'query', parentId: body.id, file: 'file:///photo.heic.compressed' } },
  ]);
});

test.each(['POST /queries', 'POST /attachments'])('a retry of %s repeats its id', async (route) => {
  const { network } = await fillQueryForm();
  await pressButton('Camera');
  loseNextResponse(network, route);
  await pressButton('Send query');

  await pressButton('Send query');

  const [first, second] = network.getRequests(route);
  expect(second.body.id).toBe(first.body.id);
});

test('a failed photo is reported apart from the sent text', async () => {
  const { network } = await fillQueryForm();
  await pressButton('Camera');
  loseNextResponse(network, 'POST /attachments');

  await pressButton('Send query');

  expect(screen.getByText(/“Price” was sent, but a photo wasn't/)).toBeOnTheScreen();
});

test('text edited after a lost response reaches the thread', async () => {
  const { network } = await fillQueryForm();
  loseNextResponse(network, 'POST /queries');
  await pressButton('Send query');
  await typeText('Message', 'Please quote for two.');

  await pressButton('Send query');

  expect(screen.getByText('Please quote for two.')).toBeOnTheScreen();
});

test('a subject edited after a lost response reaches the thread', async () => {
  const { network } = await fillQueryForm('Please send a quote.');
  loseNextResponse(network, 'POST /queries');
  await pressButton('Send query');
  await typeText('Subject', 'Price of two');

  await pressButton('Send query');

  expect(screen.getByText('Price of two Please send a quote.')).toBeOnTheScreen();
});

test('white space in the subject is collapsed', async () => {
  const { network } = await fillQueryForm();
  await typeText('Subject', ' Price  list ');

  await pressButton('Send query');

  expect(network.getRequests('POST /queries')).toMatchObject([{ body: { subject: 'Price list' } }]);
});

test('only three of four picked photos are attached', async () => {
  const { device } = await fillQueryForm();
  device.camera.pickPhotos.mockResolvedValue(
    Array(4).fill({ uri: 'file:///a.jpg', mime: 'image/jpeg' }),
  );

  await pressButton('Gallery');

  expect(screen.getByText('3 of 3 added')).toBeOnTheScreen();
  expect(screen.getByText(/The rest weren't attached/)).toBeOnTheScreen();
});

test('a denied camera offers files, of which a PDF is rejected', async () => {
  const { device } = await fillQueryForm();
  device.camera.takePhoto.mockResolvedValue('denied');
  device.camera.pickFiles.mockResolvedValue([{ uri: 'file:///a.pdf', mime: 'application/pdf' }]);

  await pressButton('Camera');
  await pressButton('Pick from files');

  expect(screen.getByText('Only pictures can be attached to a query.')).toBeOnTheScreen();
});

test('sent photos are deleted from the phone', async () => {
  const { device } = await fillQueryForm();
  await pressButton('Camera');

  await pressButton('Send query');

  expect(device.storedFiles.size).toBe(0);
});

test('leaving a form that has only a photo asks first', async () => {
  await renderQueryApp({ user: buildVisitor() });
  await pressButton(/Vayu S22/);
  await pressButton('Raise query');
  await pressButton('Camera');

  await pressButton('Go back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
