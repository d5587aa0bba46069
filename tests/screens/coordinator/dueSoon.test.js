import { screen } from '@testing-library/react-native';

import { renderCoordinatorTab } from '../../support/dispatch';
import { buildPage, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { buildDueSite } from '../../support/planning';
import { openRoute, pressButton, pressByRole, pressRadio, typeText } from '../../support/renderApp';

const LIST_ROUTE = 'GET /planning/due-sites';
const BATCH_ROUTE = 'POST /planning/job-batches';
const SITE_NAME = /Kaveri Textiles/;

async function renderDueSoon(routes) {
  const app = await renderCoordinatorTab('Jobs', {
    [LIST_ROUTE]: ({ params }) => buildPage(params.search ? [] : [buildDueSite(2)]),
    [BATCH_ROUTE]: { createdCount: 2, skippedCount: 0 },
    ...routes,
  });
  await openRoute('DueSoon');
  return app;
}

async function openBatchForm(routes) {
  const app = await renderDueSoon(routes);
  await pressByRole('checkbox', SITE_NAME);
  await pressButton('Schedule 2 units');
  return app;
}

describe('list', () => {
  test('a row says when its service was due', async () => {
    await renderDueSoon();

    expect(screen.getByRole('checkbox', { name: /SN-101/ })).toHaveTextContent(/overdue by 2 days/);
  });

  test('an empty list says when units appear', async () => {
    await renderDueSoon({ [LIST_ROUTE]: buildPage([]) });

    expect(screen.getByText(/30 days before its service/)).toBeOnTheScreen();
  });

  test('search and the overdue filter are sent to the server', async () => {
    const { network } = await renderDueSoon();

    await pressRadio('Overdue');
    await typeText('Serial, model or customer', ' mula ');

    expect(network.getRequests(LIST_ROUTE).at(-1).params).toEqual({
      search: 'mula',
      isOverdue: true,
    });
  });

  test('a site shows its eleventh unit on request', async () => {
    await renderDueSoon({ [LIST_ROUTE]: buildPage([buildDueSite(11)]) });

    await pressButton('Show 1 more');

    expect(screen.getByRole('checkbox', { name: /SN-111/ })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('selecting a site includes the units that are not shown', async () => {
    await renderDueSoon({ [LIST_ROUTE]: buildPage([buildDueSite(12)]) });

    await pressByRole('checkbox', SITE_NAME);

    expect(screen.getByRole('button', { name: 'Schedule 12 units' })).toBeOnTheScreen();
  });

  test('selecting one of two units partially checks their site', async () => {
    await renderDueSoon();

    await pressByRole('checkbox', /SN-101/);

    expect(screen.getByRole('checkbox', { name: SITE_NAME })).toBePartiallyChecked();
  });

  test('pressing a fully selected site deselects its units', async () => {
    await renderDueSoon();
    await pressByRole('checkbox', SITE_NAME);

    await pressByRole('checkbox', SITE_NAME);

    expect(screen.queryByRole('button', { name: /^Schedule/ })).toBeNull();
  });

  test('a search keeps the selection', async () => {
    await renderDueSoon();
    await pressByRole('checkbox', /SN-101/);

    await typeText('Serial, model or customer', 'mula');

    expect(screen.getByRole('button', { name: 'Schedule 1 unit' })).toBeOnTheScreen();
  });
});

describe('scheduling', () => {
  test('the units, day and engineer are sent in one request', async () => {
    const { network } = await openBatchForm();

    await pressRadio('Wed 13');
    await pressButton(/^Engineer:/);
    await pressButton(/Imran Shaikh/);
    await pressButton('Create 2 jobs');

    expect(network.getRequests(BATCH_ROUTE).map(({ body }) => body)).toEqual([
      {
        equipmentIds: ['equipment-1', 'equipment-2'],
        scheduledAt: expect.stringMatching(/^2027-01-13T/),
        engineerId: 'engineer-2',
        description: '',
      },
    ]);
  });

  test('success returns to the list without a selection', async () => {
    await openBatchForm();

    await pressButton('Create 2 jobs');

    expect(screen.getByRole('checkbox', { name: SITE_NAME })).not.toBeChecked();
  });

  test.each([
    [2, 0, '2 jobs created'],
    [1, 1, '1 job created. 1 unit is already scheduled or no longer due.'],
    [0, 2, 'No new jobs. 2 units are already scheduled or no longer due.'],
  ])('%i created and %i skipped shows "%s"', async (createdCount, skippedCount, expectedText) => {
    await openBatchForm({ [BATCH_ROUTE]: { createdCount, skippedCount } });

    await pressButton('Create 2 jobs');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a failed request keeps the input', async () => {
    await openBatchForm({ [BATCH_ROUTE]: NETWORK_FAILURE });
    await pressRadio('Wed 13');

    await pressButton('Create 2 jobs');

    expect(screen.getByRole('radio', { name: 'Wed 13' })).toBeChecked();
  });
});
