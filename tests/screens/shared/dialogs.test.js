import { act, screen } from '@testing-library/react-native';

import { confirmAction } from '../../../src/context/dialogStore';
import { buildErrorResponse } from '../../support/fakeNetwork';
import { advanceTime, pressButton } from '../../support/renderApp';
import { openEditor, renderMyJobs } from '../../support/reports';

async function requestDialog() {
  act(() => void confirmAction({ title: 'Continue?', message: '', confirmLabel: 'Yes' }));
  await advanceTime();
}

describe('a dialog requested while a sheet is open', () => {
  beforeEach(async () => {
    await openEditor();
    await pressButton('Job details');
    await requestDialog();
  });

  test('is not presented over the sheet', () => {
    expect(screen.queryByText('Continue?')).toBeNull();
  });

  test('is presented after the sheet closes', async () => {
    await pressButton('Close');

    expect(screen.getByText('Continue?')).toBeOnTheScreen();
  });
});

test('the end of the session closes an open dialog', async () => {
  const { device, network } = await renderMyJobs();
  await requestDialog();
  network.routes['GET /me'] = buildErrorResponse(401, 'Invalid token.');

  act(() => device.networkEvents.emit(true));
  await advanceTime();

  expect(screen.queryByText('Continue?')).toBeNull();
});
