import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { buildAssignment, buildEquipment } from '../../support/builders';
import { advanceTime, pressButton, typeText } from '../../support/renderApp';
import {
  fillReport,
  goToSection,
  openEditor,
  queueReport,
  renderMyJobs,
} from '../../support/reports';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const LONG_TEXT = 'र'.repeat(5000);

/** With `pageCount` 1, SQLite fails with SQLITE_FULL whenever the file would grow. */
async function limitDatabaseSize(device, pageCount) {
  const connection = await device.openDatabase('user-1.db');
  await connection.execAsync(`VACUUM; PRAGMA max_page_count = ${pageCount}`);
}

async function typeOnFullDisk() {
  const app = await openEditor();
  await fillReport({ pressure: '7.5' });
  await limitDatabaseSize(app.device, 1);
  await typeText('Work done', LONG_TEXT);
  return app;
}

test('a full disk shows a message and keeps the typed text', async () => {
  await typeOnFullDisk();

  expect(screen.getByText(/Your latest changes aren't saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work done')).toHaveDisplayValue(LONG_TEXT);
});

test('a full disk leaves the stored draft intact', async () => {
  const { restartApp } = await typeOnFullDisk();

  await restartApp();
  await pressButton('Resume report');

  expect(screen.getByLabelText('Discharge pressure')).toHaveDisplayValue('7.5');
});

test('the unsaved text is stored after space is freed', async () => {
  const { device, restartApp } = await typeOnFullDisk();
  await limitDatabaseSize(device, 100_000);

  await pressButton(/Your latest changes aren't saved/);
  await restartApp();
  await pressButton('Resume report');
  await goToSection('Summary');

  expect(screen.getByLabelText('Work done')).toHaveDisplayValue(LONG_TEXT);
});

test('a photo that does not fit on the disk shows a message', async () => {
  const { device } = await openEditor();
  device.files.saveFile.mockRejectedValue(new Error('ENOSPC'));
  await goToSection('Media');

  await pressButton('Take photo');

  expect(screen.getByText(/this phone's storage may be full/)).toBeOnTheScreen();
});

test('a new app version drops cached reads and keeps the queued report', async () => {
  const cachedJob = buildAssignment({
    id: 'job-2',
    equipment: buildEquipment({ customerName: 'Mula Pharma' }),
  });
  const { device, network, restartApp } = await renderMyJobs({ assignments: [cachedJob] });
  await advanceTime(3000);
  network.isOffline = true;
  await queueReport(device);

  Constants.expoConfig.version = '1.1.0';
  await restartApp();

  expect(screen.queryByText('Mula Pharma')).toBeNull();
  expect(screen.getByText('Offline. 1 report will send when you reconnect.')).toBeOnTheScreen();
});

test('a draft that cannot be read offers a restart', async () => {
  const { device } = await renderMyJobs();
  const connection = await device.openDatabase('user-1.db');
  jest.spyOn(connection, 'getAllAsync').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  await pressButton('Start report');

  expect(screen.getByRole('button', { name: 'Restart Plenum' })).toBeOnTheScreen();
});
