import { act, screen } from '@testing-library/react-native';

import { buildParameterItem, buildUser } from '../../support/builders';
import { createFakeDevice } from '../../support/fakeDevice';
import { buildPage, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { buildLabelledJob, LABEL_LINK, renderLabelApp, scanLabel } from '../../support/labels';
import { advanceTime, pressButton, typeText } from '../../support/renderApp';
import { ACCEPTING_REPORT_ROUTES, queueReport } from '../../support/reports';

function renderEngineerApp(options) {
  return renderLabelApp({
    user: buildUser(),
    jobs: [buildLabelledJob()],
    routes: ACCEPTING_REPORT_ROUTES,
    ...options,
  });
}

test("a label opens the engineer's job on its equipment", async () => {
  await renderEngineerApp();

  await scanLabel();

  expect(screen.getByLabelText('Discharge pressure')).toBeOnTheScreen();
});

test('a link that launches the app offline opens the cached job', async () => {
  const { device, network, restartApp } = await renderEngineerApp();
  await advanceTime(3000);
  network.isOffline = true;
  device.incomingLinks.getLaunchUrl.mockResolvedValue(LABEL_LINK);

  await restartApp();

  expect(await screen.findByLabelText('Discharge pressure')).toBeOnTheScreen();
});

test('a label opens a job that was assigned after the list loaded', async () => {
  const { network } = await renderEngineerApp({ jobs: [] });
  await advanceTime(12_000);
  network.routes['GET /assignments'] = buildPage([buildLabelledJob()]);

  await scanLabel();

  expect(screen.getByLabelText('Discharge pressure')).toBeOnTheScreen();
});

test('of two jobs on the equipment, the one with a draft opens', async () => {
  const parameterItems = [buildParameterItem({ label: 'Line pressure' })];
  await renderEngineerApp({
    jobs: [buildLabelledJob(), buildLabelledJob({ id: 'job-2', parameterItems })],
  });
  await pressButton('Start report');
  await typeText('Line pressure', '7');
  await pressButton('Go back');

  await scanLabel();

  expect(screen.getByLabelText('Line pressure')).toHaveDisplayValue('7');
});

test('a label opens the equipment if the engineer has no open job on it', async () => {
  await renderEngineerApp({ jobs: [] });

  await scanLabel();

  expect(screen.getByText('Maintenance history')).toBeOnTheScreen();
});

test("a label opens the equipment if the job's report is already queued", async () => {
  const device = createFakeDevice();
  await queueReport(device);
  await renderEngineerApp({ device, routes: { 'POST /reports': NETWORK_FAILURE } });

  await scanLabel();

  expect(screen.getByText('Maintenance history')).toBeOnTheScreen();
});

test('a link to the job that is being edited adds no second editor', async () => {
  const { device } = await renderEngineerApp();
  await pressButton('Start report');

  act(() => device.incomingLinks.emit(LABEL_LINK));
  await advanceTime();
  await pressButton('Go back');

  expect(screen.getByRole('heading', { name: 'My Jobs' })).toBeOnTheScreen();
});
