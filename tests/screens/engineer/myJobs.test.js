import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildAssignment } from '../../support/builders';
import { buildPage } from '../../support/fakeNetwork';
import { advanceTime, pressButton, typeText } from '../../support/renderApp';
import { openEditor, renderMyJobs } from '../../support/reports';

test('groups jobs as overdue, today and upcoming', async () => {
  const times = ['2027-01-10T15:00:00+05:30', '2027-01-10T20:30:00Z', '2027-01-14T10:00:00+05:30'];

  await renderMyJobs({
    assignments: times.map((scheduledAt) => buildAssignment({ id: scheduledAt, scheduledAt })),
  });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'My Jobs',
    'Overdue',
    'Today · Mon 11 Jan',
    'Thu 14 Jan',
  ]);
});

test('shows guidance without jobs', async () => {
  await renderMyJobs({ assignments: [] });

  expect(screen.getByText('No open jobs')).toBeOnTheScreen();
});

test('shows progress on a started job', async () => {
  await openEditor();
  await typeText('Discharge pressure', '7.5');

  await pressButton('Go back');

  expect(screen.getByText('In progress · 1 of 4')).toBeOnTheScreen();
});

test("calls the contact with the phone's dialler", async () => {
  const { device } = await renderMyJobs();

  await pressButton('Call Meera Iyer');

  expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:+919800000001');
});

test("opens directions in the platform's maps app", async () => {
  const { device } = await renderMyJobs();

  await pressButton('Directions');

  const prefix = { ios: 'maps://?daddr=', android: 'geo:0,0?q=' }[Platform.OS];
  expect(device.externalApps.openUrl).toHaveBeenCalledWith(`${prefix}MIDC%20Bhosari%2C%20Pune`);
});

test('a job that was never opened starts after 60 days and two restarts offline', async () => {
  const { network, restartApp } = await renderMyJobs();
  await advanceTime(3000);
  network.isOffline = true;
  await restartApp();
  await advanceTime(3000);
  jest.setSystemTime(new Date('2027-03-12'));
  await restartApp();

  await pressButton('Start report');

  expect(screen.getByLabelText('Discharge pressure')).toBeOnTheScreen();
});

test('a draft of a withdrawn job stays listed with a warning', async () => {
  const { network, restartApp } = await openEditor();
  await typeText('Discharge pressure', '7.5');
  network.routes['GET /assignments'] = buildPage([]);

  await restartApp();

  expect(screen.getByText(/This job was cancelled or reassigned/)).toBeOnTheScreen();
});
