import { screen } from '@testing-library/react-native';

import { buildAssignment } from '../../support/builders';
import { advanceTime, pressButton } from '../../support/renderApp';
import { goToSection, openEditor, renderMyJobs } from '../../support/reports';
import { buildEquipmentRoutes, buildPreviousReport } from '../../support/trends';

const FALLING_PRESSURE = { key: 'pressure', label: 'Discharge pressure', drift: 'falling' };
const TORN_FILTER = { key: 'air_filter', label: 'Air filter', result: 'failed', comment: 'Torn.' };

function buildRepeatVisit(overrides) {
  return buildAssignment({ previousReport: buildPreviousReport(overrides) });
}

function buildChecklist(results) {
  return results.map((result, index) => ({
    key: `item_${index}`,
    label: `Item ${index}`,
    result,
    comment: '',
  }));
}

function getListedItems() {
  return screen.queryAllByText(/^Item \d$/).map((label) => label.props.children);
}

test('lists only failed and attention items, failed first', async () => {
  const checklist = buildChecklist(['ok', 'attention', 'na', 'failed']);

  await openEditor({ assignment: buildRepeatVisit({ checklist }) });

  expect(getListedItems()).toEqual(['Item 3', 'Item 1']);
});

test('shows no card after a visit without findings', async () => {
  await openEditor({ assignment: buildRepeatVisit({ checklist: buildChecklist(['ok']) }) });

  expect(screen.queryByText(/From the last visit/)).toBeNull();
});

test('more than three items start collapsed and expand on a tap', async () => {
  const checklist = buildChecklist(['failed', 'failed', 'failed', 'failed']);
  await openEditor({ assignment: buildRepeatVisit({ checklist }) });

  await pressButton(/4 things to check/);

  expect(getListedItems()).toHaveLength(4);
});

test('a checklist item repeats its finding', async () => {
  await openEditor({ assignment: buildRepeatVisit({ checklist: [TORN_FILTER] }) });

  await goToSection('Checklist');

  expect(screen.getByText('Last visit: Failed. Torn.')).toBeOnTheScreen();
});

describe('a job first opened offline after a restart', () => {
  beforeEach(async () => {
    const { network, restartApp } = await renderMyJobs({
      assignments: [buildRepeatVisit({ checklist: [TORN_FILTER], drifts: [FALLING_PRESSURE] })],
      routes: buildEquipmentRoutes(),
    });
    await advanceTime(3000);
    network.isOffline = true;
    await restartApp();
    await pressButton(/Start report/);
  });

  test('shows the findings and drifts', () => {
    expect(screen.getByText('Torn.')).toBeOnTheScreen();
    expect(screen.getByText('Falling')).toBeOnTheScreen();
  });

  test("leads to the unit's chart and forecast", async () => {
    await pressButton(/Job details/);
    await pressButton(/Maintenance history/);
    await advanceTime();

    expect(screen.getByText('Outlet temperature')).toBeOnTheScreen();
    expect(screen.getByText('5,326 h')).toBeOnTheScreen();
  });
});
