import { screen } from '@testing-library/react-native';

import { buildPage } from '../../support/fakeNetwork';
import { renderQueryApp, VISITOR } from '../../support/queries';
import { pressButton, pressRadio, typeText } from '../../support/renderApp';

test('search and category are sent to the server', async () => {
  const { network } = await renderQueryApp({ user: VISITOR });

  await typeText('Model or category', ' vayu ');
  await pressRadio('Piston');

  expect(network.getRequests('GET /products').at(-1).params).toEqual({
    search: 'vayu',
    category: 'Piston',
  });
});

test('the detail shows the specifications', async () => {
  await renderQueryApp({ user: VISITOR });

  await pressButton(/Vayu S22/);

  expect(screen.getByText('69 dB(A)')).toBeOnTheScreen();
});

test('an empty catalogue shows guidance', async () => {
  await renderQueryApp({ user: VISITOR, routes: { 'GET /products': buildPage([]) } });

  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});
