import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../support/builders';
import { advanceTime, pressTab, renderApp } from '../../support/renderApp';

async function switchEmailOff() {
  fireEvent(screen.getByRole('switch', { name: 'Email notifications' }), 'valueChange', false);
  await advanceTime();
}

test('the switch in Profile turns email off', async () => {
  const { network } = await renderApp();
  network.routes['PUT /notification-settings'] = ({ body }) => {
    network.routes['GET /me'] = buildUser(body);
    return buildUser(body);
  };
  await pressTab(/Profile/);

  await switchEmailOff();

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the email switch reverts if it cannot be saved', async () => {
  const { network } = await renderApp();
  await pressTab(/Profile/);
  network.isOffline = true;

  await switchEmailOff();

  expect(screen.getByRole('switch')).toBeChecked();
});
