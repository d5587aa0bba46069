import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildErrorResponse, buildPage } from '../../support/fakeNetwork';
import {
  emitCode,
  EQUIPMENT_ROUTE,
  LABEL_LINK,
  LABELLED_EQUIPMENT,
  renderLabelApp,
  scanLabel,
} from '../../support/labels';
import { advanceTime, pressButton, pressByRole } from '../../support/renderApp';

async function openScannerWithoutPermission() {
  const app = await renderLabelApp();
  app.device.cameraPermission.requestAccess.mockResolvedValue(false);
  await pressButton('Scan label');
  return app;
}

test('a label opens its equipment', async () => {
  await renderLabelApp();

  await scanLabel();

  expect(screen.getByText('VS22-10482 · Spinning unit')).toBeOnTheScreen();
});

test('a code that is reported repeatedly opens one screen', async () => {
  await renderLabelApp();
  await pressButton('Scan label');
  const { onScan } = screen.getByTestId('qr-camera').props;

  act(() => [LABEL_LINK, LABEL_LINK, LABEL_LINK].forEach((text) => onScan(text)));
  await advanceTime();
  await pressButton('Go back');

  expect(screen.getByText('No equipment yet')).toBeOnTheScreen();
});

test('a foreign code shows a message', async () => {
  await renderLabelApp();
  await pressButton('Scan label');

  await emitCode('https://shop.example/offer');

  expect(screen.getByText(/That code isn't a Plenum label/)).toBeOnTheScreen();
});

test('scanning continues after a foreign code', async () => {
  await renderLabelApp();
  await pressButton('Scan label');
  await emitCode('https://shop.example/offer');

  await emitCode(LABEL_LINK);

  expect(screen.getByText('Maintenance history')).toBeOnTheScreen();
});

test("another customer's label shows a rejection", async () => {
  await renderLabelApp({ routes: { [EQUIPMENT_ROUTE]: buildErrorResponse(404, 'Not found.') } });

  await scanLabel();

  expect(screen.getByText(/It isn't registered to your company/)).toBeOnTheScreen();
});

test('equipment in the cached list opens offline after a restart', async () => {
  const { network, restartApp } = await renderLabelApp({
    routes: { 'GET /equipment': buildPage([LABELLED_EQUIPMENT]) },
  });
  await advanceTime(3000);
  network.isOffline = true;
  await restartApp();

  await scanLabel();

  expect(screen.getByText('Maintenance history')).toBeOnTheScreen();
});

test('Retry opens uncached equipment after the connection returns', async () => {
  const { network } = await renderLabelApp({ isOffline: true });
  await scanLabel();
  network.isOffline = false;

  await pressButton('Retry');

  expect(screen.getByText('Maintenance history')).toBeOnTheScreen();
});

test('the switch turns the torch on', async () => {
  await renderLabelApp();
  await pressButton('Scan label');

  await pressByRole('switch', 'Torch');

  expect(screen.getByTestId('qr-camera')).toHaveProp('isTorchOn', true);
});

test('a camera that cannot start shows an error', async () => {
  await renderLabelApp();
  await pressButton('Scan label');

  fireEvent(screen.getByTestId('qr-camera'), 'error');

  expect(screen.getByText("Couldn't start the camera")).toBeOnTheScreen();
});

test('a denied permission offers Settings', async () => {
  const { device } = await openScannerWithoutPermission();

  await pressButton('Open settings');

  expect(device.externalApps.openSettings).toHaveBeenCalled();
});

test('the camera starts after the permission is granted in Settings', async () => {
  await openScannerWithoutPermission();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => handleAppStateChange('active'));

  expect(screen.getByTestId('qr-camera')).toBeOnTheScreen();
});
