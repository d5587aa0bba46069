import { screen } from '@testing-library/react-native';

import { buildVisitor } from '../../support/builders';
import { buildPage, getLastParams } from '../../support/fakeNetwork';
import { renderQueryApp } from '../../support/queries';
import { pressButton, pressRadio, typeText } from '../../support/renderApp';

test('search and category are sent to the server', async () => {
  const { network } = await renderQueryApp({ user: buildVisitor() });

  await typeText('Model or category', ' vayu ');
  await pressRadio('Piston');

  expect(getLastParams(network, '/products')).toEqual({
    search: 'vayu',
    category: 'Piston',
  });
});

test('the detail shows the specifications', async () => {
  await renderQueryApp({ user: buildVisitor() });

  await pressButton(/Vayu S22/);

  expect(screen.getByText('69 dB(A)')).toBeOnTheScreen();
});

test('an empty catalogue shows guidance', async () => {
  await renderQueryApp({ user: buildVisitor(), routes: { 'GET /products': buildPage([]) } });

  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});
