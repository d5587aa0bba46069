import { screen } from '@testing-library/react-native';

import { buildEquipment, buildJob, buildReport } from '../../support/builders';
import { renderCoordinatorTab } from '../../support/dispatch';
import {
  buildErrorResponse,
  buildPage,
  getLastParams,
  NETWORK_FAILURE,
} from '../../support/fakeNetwork';
import { openRoute, pressButton, pressRadio, typeText } from '../../support/renderApp';

function renderJobs(job = buildJob(), routes) {
  return renderCoordinatorTab('Jobs', {
    'GET /jobs': ({ params }) => buildPage(params.group ? [job] : []),
    'GET /jobs/job-1': job,
    'POST /jobs': job,
    'POST /jobs/job-1/*': job,
    ...routes,
  });
}

async function openJob(job, routes) {
  const app = await renderJobs(job, routes);
  await pressButton(/Job 1001/);
  return app;
}

async function fillJobForm() {
  await pressButton('New job');
  await pressButton(/^Equipment:/);
  await pressButton(/VS22-10482/);
  await pressButton(/^Engineer:/);
  await pressButton(/Imran Shaikh/);
}

async function chooseDate(device, instant) {
  device.pickedDate = new Date(instant);
  await pressButton(/^Date:/);
  await pressButton(/Confirm date/i);
}

describe('list', () => {
  test.each([
    ['2027-01-10T23:00:00+05:30', 'Overdue'],
    ['2027-01-11T02:00:00+05:30', 'Today · Mon 11 Jan'],
    ['2027-01-14T10:00:00+05:30', 'Thu 14 Jan'],
  ])('a job at %s is listed under %s', async (scheduledAt, expectedHeading) => {
    await renderJobs(buildJob({ scheduledAt }));

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('a filter chip shows its count', async () => {
    await renderJobs();

    expect(screen.getByRole('radio', { name: /Unassigned/ })).toHaveTextContent('Unassigned1');
  });

  test('search and filters are sent to the server', async () => {
    const { network } = await renderJobs();

    await typeText('Job, serial or customer', ' kaveri ');
    await pressRadio(/Submitted/);
    await pressButton('Everyone');
    await pressButton(/Imran Shaikh/);

    expect(getLastParams(network, '/jobs')).toEqual({
      search: 'kaveri',
      group: 'submitted',
      engineerId: 'engineer-2',
      isRecent: true,
    });
  });

  test('a search links to its matches among closed jobs', async () => {
    await renderJobs(buildJob(), {
      'GET /jobs/group-counts': [{ jobGroup: 'submitted', count: 1 }],
    });
    await typeText('Job, serial or customer', '1001');

    await pressButton(/1 match in Submitted/);

    expect(screen.getByRole('radio', { name: /Submitted/ })).toBeChecked();
  });

  test.each([
    ['unassigned', { group: 'unassigned' }],
    ['submitted', { group: 'submitted', isRecent: true }],
  ])('the JobList route lists %s jobs', async (group, expectedParams) => {
    const { network } = await renderJobs();

    await openRoute('JobList', { group });

    expect(getLastParams(network, '/jobs')).toEqual(expectedParams);
  });

  test('Show older removes the 30-day limit', async () => {
    const { network } = await renderJobs();
    await pressRadio(/Cancelled/);

    await pressButton('Show older');

    expect(getLastParams(network, '/jobs')).toEqual({ group: 'cancelled' });
  });
});

describe('form', () => {
  test('equipment is required', async () => {
    await renderJobs();
    await pressButton('New job');

    await pressButton('Create job');

    expect(screen.getByText('Choose a unit.')).toBeOnTheScreen();
  });

  test("the schedule is sent in the dealer's time zone", async () => {
    const { network } = await renderJobs();
    await fillJobForm();

    await pressButton('Create job');

    expect(network.getRequests('POST /jobs')[0].body).toMatchObject({
      equipmentId: 'equipment-1',
      engineerId: 'engineer-2',
      scheduledAt: '2027-01-11T04:30:00.000Z',
    });
  });

  test("the engineer's job count follows the chosen date", async () => {
    const { device } = await renderJobs();
    await fillJobForm();
    expect(screen.getByText('2 jobs on Mon 11 Jan')).toBeOnTheScreen();

    await chooseDate(device, '2027-01-14T12:00:00+05:30');

    expect(screen.getByText('No jobs on Thu 14 Jan')).toBeOnTheScreen();
  });

  test('route params prefill the job', async () => {
    const { network } = await renderJobs();
    const fields = { type: 'breakdown', description: 'Trips on load.', sourceQueryId: 'query-1' };
    await openRoute('JobForm', { ...fields, equipment: { id: 'equipment-1', label: 'Vayu S22' } });

    await pressButton('Create job');

    expect(network.getRequests('POST /jobs')[0].body).toMatchObject(fields);
  });

  test('a retry after a network failure repeats the same request', async () => {
    const { network } = await renderJobs(buildJob(), { 'POST /jobs': NETWORK_FAILURE });
    await fillJobForm();

    await pressButton('Create job');
    await pressButton('Create job');

    const [first, second] = network.getRequests('POST /jobs');
    expect(first.body.id).toEqual(expect.any(String));
    expect(second.body).toEqual(first.body);
  });
});

describe('detail', () => {
  test.each(['Cancel job', 'Reassign'])('%s warns of the draft first', async (buttonName) => {
    const { network } = await openJob(buildJob({ status: 'in_progress' }));

    await pressButton(buttonName);

    expect(screen.getByText(/That draft will be discarded/)).toBeOnTheScreen();
    expect(network.getRequests('POST /jobs/job-1/*')).toEqual([]);
  });

  test('a confirmed cancellation sends the displayed version', async () => {
    const { network } = await openJob();
    await pressButton('Cancel job');

    await pressButton('Cancel job');

    expect(network.getRequests('POST /jobs/job-1/cancel')[0].body).toEqual({ version: 3 });
  });

  test('a cancelled job is reopened by assigning it', async () => {
    const { network } = await openJob(buildJob({ status: 'cancelled' }));
    await pressButton('Reopen and assign');

    await pressButton(/Imran Shaikh/);

    expect(network.getRequests('POST /jobs/job-1/assign')[0].body).toEqual({
      engineerId: 'engineer-2',
      version: 3,
    });
  });

  test("a conflict shows the server's message", async () => {
    await openJob(buildJob({ engineerId: null, engineerName: '' }), {
      'POST /jobs/job-1/assign': buildErrorResponse(409, 'Someone has just changed this job.'),
    });
    await pressButton('Assign');

    await pressButton(/Imran Shaikh/);

    expect(screen.getByText('Someone has just changed this job.')).toBeOnTheScreen();
  });

  test('rescheduling to another date keeps the time', async () => {
    const { device, network } = await openJob();
    await pressButton('Reschedule');
    await chooseDate(device, '2027-01-14T12:00:00+05:30');

    await pressButton('Save new time');

    expect(network.getRequests('POST /jobs/job-1/reschedule')[0].body).toEqual({
      scheduledAt: '2027-01-14T05:00:00.000Z',
      version: 3,
    });
  });

  test('a follow-up job links the submitted report', async () => {
    const { network } = await openJob(buildJob({ status: 'submitted', reportId: 'report-1' }), {
      'GET /reports/report-1': buildReport(),
    });
    await pressButton('Create follow-up job');

    await pressButton('Create job');

    expect(network.getRequests('POST /jobs')[0].body).toMatchObject({
      equipmentId: 'equipment-1',
      followUpReportId: 'report-1',
    });
  });

  test('a job of decommissioned equipment cannot be reopened', async () => {
    await openJob(
      buildJob({ status: 'cancelled', equipment: buildEquipment({ status: 'decommissioned' }) }),
    );

    expect(screen.getByText(/takes no new jobs/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reopen and assign' })).toBeNull();
  });
});
