import { screen } from '@testing-library/react-native';

import { buildAssignment, buildCoordinator, buildCustomerUser } from '../../support/builders';
import { buildPage, buildResponse } from '../../support/fakeNetwork';
import { getLatestSocket } from '../../support/fakeWebSocket';
import { buildQuery, openThread } from '../../support/queries';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

function buildNotification(overrides) {
  return {
    id: 'notification-1',
    kind: 'job_assigned',
    subjectType: 'job',
    subjectId: 'job-1',
    title: 'Job 1042 is assigned to you',
    body: 'Breakdown, 12 Jan 2027 at 9:00 am',
    isRead: false,
    createdAt: '2027-01-11T08:30:00+05:30',
    ...overrides,
  };
}

async function openInbox({ notifications = [buildNotification()], routes, user } = {}) {
  let rows = notifications;
  const markRowsRead = () => {
    rows = rows.map((row) => ({ ...row, isRead: true }));
    return buildResponse(204);
  };
  const app = await renderApp({
    user,
    routes: {
      'GET /assignments': buildPage([buildAssignment()]),
      'GET /notifications': () => buildPage(rows),
      'GET /notifications/unread-count': () => ({
        count: rows.filter((row) => !row.isRead).length,
      }),
      'POST /notifications/read-all': markRowsRead,
      'POST /notifications/*/read': markRowsRead,
      ...routes,
    },
  });
  await pressButton(/^Notifications/);
  return app;
}

test.each([
  [0, 'Notifications'],
  [3, 'Notifications, 3 unread'],
  [100, 'Notifications, 99+ unread'],
])('after an event, a count of %i labels the bell "%s"', async (count, name) => {
  const { network } = await renderApp({
    routes: { 'GET /notifications/unread-count': { count: 1 } },
  });
  network.routes['GET /notifications/unread-count'] = { count };

  getLatestSocket().deliverEvent('notifications');
  await advanceTime();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('groups notifications by day', async () => {
  const earlier = buildNotification({ id: 'earlier', createdAt: '2027-01-10T23:59:00+05:30' });

  await openInbox({ notifications: [buildNotification(), earlier] });

  expect(screen.getByText('Today · Mon 11 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday · Sun 10 Jan')).toBeOnTheScreen();
});

test.each([
  ['query_replied', 'query', buildCustomerUser(), 'GET /queries/subject-1'],
  ['report_submitted', 'report', buildCustomerUser(), 'GET /reports/subject-1'],
  ['onboarding_requested', 'onboarding', buildCoordinator(), 'GET /onboarding/subject-1'],
])('a %s row opens its %s', async (kind, subjectType, user, expectedRoute) => {
  const notification = buildNotification({
    kind,
    subjectType,
    subjectId: 'subject-1',
    title: 'News',
  });
  const { network } = await openInbox({ user, notifications: [notification] });

  await pressButton(/News/);

  expect(network.getRequests(expectedRoute)).toHaveLength(1);
});

test('an assigned job opens the report editor', async () => {
  await openInbox();

  await pressButton(/Job 1042/);

  expect(screen.getByText('Discharge pressure')).toBeOnTheScreen();
});

test('a row about several jobs opens My Jobs and clears the bell', async () => {
  await openInbox({ notifications: [buildNotification({ subjectId: null, title: '3 jobs' })] });

  await pressButton(/3 jobs/);

  expect(screen.getByRole('heading', { name: 'My Jobs' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('opening a thread from its list marks its notifications as read', async () => {
  const { network } = await openThread({
    routes: { 'GET /notifications/unread-count': { count: 1 } },
  });

  expect(network.getRequests('POST /notifications/read-all')).toMatchObject([
    { body: { subjectId: buildQuery().id } },
  ]);
});

test('Mark all as read removes the unread marks', async () => {
  await openInbox();
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();

  await pressButton('Mark all as read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('an empty inbox says what will appear', async () => {
  await openInbox({ notifications: [] });

  expect(screen.getByText(/Jobs that are assigned to you/)).toBeOnTheScreen();
});

test('Retry loads the inbox after a failure', async () => {
  const { network } = await openInbox({ routes: { 'GET /notifications': buildResponse(500) } });
  network.routes['GET /notifications'] = buildPage([buildNotification()]);

  await pressButton('Retry');

  expect(screen.getByText('Job 1042 is assigned to you')).toBeOnTheScreen();
});
