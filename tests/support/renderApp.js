import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { buildUser } from './builders';
import { createFakeDevice } from './fakeDevice';
import { installFakeNetwork } from './fakeNetwork';
import { App } from '../../App';
import { RoleTabs } from '../../src/navigation/RoleTabs';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
// Longer than a modal's animation and the search debounce.
const SETTLE_TIME_MS = 600;
const SETTLE_STEP_COUNT = 6;

/** Launches the whole app, signed in as `user` unless that is null. */
export async function renderApp({
  user = buildUser(),
  device = createFakeDevice(),
  routes,
  isOffline = false,
} = {}) {
  const network = installFakeNetwork({
    'GET /me': user,
    'GET /notifications/unread-count': { count: 0 },
    ...routes,
  });
  network.isOffline = isOffline;
  if (user)
    await device.tokenStorage.writeSession(JSON.stringify({ token: `token-${user.id}`, user }));

  const launchApp = async () => {
    render(
      <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
        <App deviceAdapters={device} />
      </SafeAreaProvider>,
    );
    await advanceTime();
  };
  const restartApp = async () => {
    screen.unmount();
    await launchApp();
  };

  await launchApp();
  return { device, network, restartApp };
}

/** Advances the fake clock in steps, so that effects of one render can schedule the next timer. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++)
    await act(() => jest.advanceTimersByTimeAsync(durationMs / SETTLE_STEP_COUNT));
}

/** Presses the last match, which is the topmost one if a modal repeats a label. */
export async function pressByRole(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressRadio(name) {
  return pressByRole('radio', name);
}

/** React Navigation gives a tab the role "button" on iOS and "tab" on Android. */
export function pressTab(name) {
  return pressByRole(/^(button|tab)$/, name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens a route with `params`, as a link from another feature does. */
export async function openRoute(name, params) {
  act(() => screen.UNSAFE_getByType(RoleTabs).props.navigation.navigate(name, params));
  await advanceTime();
}
