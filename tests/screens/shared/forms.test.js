import { act, screen } from '@testing-library/react-native';

import { buildJob } from '../../support/builders';
import { renderCoordinatorTab } from '../../support/dispatch';
import { buildErrorResponse, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { advanceTime, openRoute, pressButton, typeText } from '../../support/renderApp';

/** Returns a function that ends the pending request with `response`. */
async function submitJobForm() {
  let resolveRequest;
  await renderCoordinatorTab('Jobs', {
    'POST /jobs': () => new Promise((resolve) => (resolveRequest = resolve)),
    'GET /jobs/job-1': buildJob(),
  });
  await openRoute('JobForm', {
    equipment: { id: 'equipment-1', label: 'Vayu S22' },
    sourceQueryId: 'query-1',
  });
  await typeText('Description', 'Trips on load.');
  await pressButton('Create job');
  return async (response) => {
    await act(async () => resolveRequest(response));
    await advanceTime();
  };
}

test('staying on a form whose save then fails keeps the input', async () => {
  const sendResponse = await submitJobForm();
  await pressButton('Go back');
  await pressButton('Stay');

  await sendResponse(NETWORK_FAILURE);

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Trips on load.');
});

test('a save that ends after the user has left does not replace the tabs', async () => {
  const sendResponse = await submitJobForm();
  await pressButton('Go back');
  await pressButton('Leave');

  await sendResponse(buildJob());

  expect(screen.getByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('a save that succeeds closes the warning about leaving', async () => {
  const sendResponse = await submitJobForm();
  await pressButton('Go back');

  await sendResponse(buildJob());

  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
});

test('an error for a hidden field is shown above the button', async () => {
  const sendResponse = await submitJobForm();

  await sendResponse(buildErrorResponse(400, 'Choose another unit.', { field: 'equipmentId' }));

  expect(screen.getByText('Choose another unit.')).toBeOnTheScreen();
});
