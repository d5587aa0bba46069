import { openUserStorage } from '../../src/storage/userStorage';
import { SyncWorker } from '../../src/sync/SyncWorker';
import { selectReportUploads } from '../../src/sync/reportQueue';
import { buildSignedDraft, buildUser } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import {
  buildErrorResponse,
  buildResponse,
  installFakeNetwork,
  NETWORK_FAILURE,
  NO_RESPONSE,
} from '../support/fakeNetwork';
import { ACCEPTING_REPORT_ROUTES, queueReport } from '../support/reports';

async function createQueuedReport(routes) {
  const device = createFakeDevice();
  const network = installFakeNetwork({
    'GET /me': buildUser(),
    ...ACCEPTING_REPORT_ROUTES,
    ...routes,
  });
  await queueReport(device);
  const storage = await openUserStorage(device, 'user-1');
  const worker = new SyncWorker(storage, device.crashReporter.captureException);
  const getCurrentRows = async () =>
    (await storage.database.runTask(selectReportUploads)).map(({ currentRow }) => currentRow);
  return { device, network, worker, getCurrentRows };
}

test('sends the draft, its files and the submission in order', async () => {
  const { network, worker } = await createQueuedReport();

  await worker.processQueue();

  expect(network.requests.map(({ route }) => route)).toEqual([
    'POST /reports',
    'POST /attachments',
    'POST /attachments',
    'POST /reports/report-1/submit',
  ]);
});

test('sends typed numbers as parsed values', async () => {
  const { network, worker } = await createQueuedReport();

  await worker.processQueue();

  expect(network.requests.at(-1).body).toMatchObject({
    runningHours: 5200,
    parameters: [{ key: 'pressure', value: 7.5 }],
  });
});

test('deletes local data after the acknowledgement', async () => {
  const { device, worker, getCurrentRows } = await createQueuedReport();

  await worker.processQueue();

  expect(await getCurrentRows()).toEqual([]);
  expect(device.storedFiles.size).toBe(0);
});

test('concurrent triggers send each row once', async () => {
  const { network, worker } = await createQueuedReport();

  await Promise.all([worker.processQueue(), worker.processQueue()]);

  expect(network.requests).toHaveLength(4);
});

test.each([
  ['no network', NETWORK_FAILURE],
  ['a 200 HTML page', buildResponse(200, '<html>Log in</html>')],
  ['a 403 HTML page', buildResponse(403, '<html>Blocked</html>')],
  ['200 JSON without the id', { status: 'ok' }],
  ['a 401', buildErrorResponse(401, 'Your session has ended.')],
])('%s leaves the report queued without counting an attempt', async (_name, response) => {
  const { worker, getCurrentRows } = await createQueuedReport({
    'POST /reports/*/submit': response,
  });

  await worker.processQueue();

  expect(await getCurrentRows()).toMatchObject([{ status: 'queued', attemptCount: 0 }]);
});

test('retries a 5xx after 5 s, 30 s and then every 2 min', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  const failRequest = () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return buildResponse(502, 'Bad Gateway');
  };
  const { worker } = await createQueuedReport({ 'POST /reports': failRequest });

  await worker.processQueue();
  await jest.advanceTimersByTimeAsync(300_000);

  expect(attemptSeconds).toEqual([0, 5, 35, 155, 275]);
});

test.each([
  ['healthy', 'failed', buildUser()],
  ['down', 'queued', buildResponse(503, '')],
])(
  'after its third retry with the server %s, an upload is %s',
  async (_name, expectedStatus, userResponse) => {
    const { worker, getCurrentRows } = await createQueuedReport({
      'POST /attachments': buildResponse(500, ''),
      'GET /me': userResponse,
    });

    await worker.processQueue();
    await jest.advanceTimersByTimeAsync(155_000);

    expect(await getCurrentRows()).toMatchObject([{ status: expectedStatus }]);
  },
);

test.each(['POST /reports', 'POST /attachments'])(
  '%s counts an attempt after 15 s without a response',
  async (route) => {
    const { worker, getCurrentRows } = await createQueuedReport({ [route]: NO_RESPONSE });

    void worker.processQueue();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await getCurrentRows()).toMatchObject([{ status: 'queued', attemptCount: 1 }]);
  },
);

test('upload progress restarts the timeout', async () => {
  const { network, worker, getCurrentRows } = await createQueuedReport({
    'POST /attachments': NO_RESPONSE,
  });
  void worker.processQueue();
  await jest.advanceTimersByTimeAsync(10_000);

  network.requests.at(-1).reportProgress();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await getCurrentRows()).toMatchObject([{ status: 'uploading', attemptCount: 0 }]);
});

test('a 429 waits for Retry-After', async () => {
  const { worker, getCurrentRows } = await createQueuedReport({
    'POST /reports': buildResponse(429, '', { 'retry-after': '45' }),
  });

  await worker.processQueue();

  expect(await getCurrentRows()).toMatchObject([
    { status: 'queued', retryAtMs: Date.now() + 45_000 },
  ]);
});

test('a 500 and then a 400 keep the report and its files with the reason', async () => {
  const submit = jest
    .fn()
    .mockReturnValueOnce(buildResponse(500, ''))
    .mockReturnValue(buildErrorResponse(400, 'Hours are too low.'));
  const { device, worker, getCurrentRows } = await createQueuedReport({
    'POST /reports/*/submit': submit,
  });

  await worker.processQueue();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(submit).toHaveBeenCalledTimes(2);
  expect(await getCurrentRows()).toMatchObject([
    { status: 'rejected', error: { message: 'Hours are too low.' } },
  ]);
  expect(device.storedFiles.size).toBe(2);
});

test('a missing local file rejects its row', async () => {
  const { device, worker, getCurrentRows } = await createQueuedReport();
  device.storedFiles.clear();

  await worker.processQueue();

  expect(await getCurrentRows()).toMatchObject([
    { status: 'rejected', error: { code: 'file_missing' } },
  ]);
});

test.each([400, 500])('a report that got %d does not block a later report', async (status) => {
  const { device, worker, getCurrentRows } = await createQueuedReport({
    'POST /reports/report-1/submit': buildErrorResponse(status, 'Refused.'),
  });
  await queueReport(device, buildSignedDraft({ reportId: 'report-2', jobId: 'job-2' }));

  await worker.processQueue();

  expect(await getCurrentRows()).toMatchObject([{ subjectId: 'report-1' }]);
});

test('a stopped worker sends no further row', async () => {
  const { network, worker } = await createQueuedReport({
    'POST /reports': ({ body }) => {
      worker.stop();
      return { id: body.id };
    },
  });

  await worker.processQueue();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(network.requests).toHaveLength(1);
});

test('a report that a firewall blocks shows a reason and does not block a later report', async () => {
  const { device, worker, getCurrentRows } = await createQueuedReport({
    'POST /reports/report-1/submit': buildResponse(403, '<html>Blocked</html>'),
  });
  await queueReport(device, buildSignedDraft({ reportId: 'report-2', jobId: 'job-2' }));

  await worker.processQueue();

  expect(await getCurrentRows()).toMatchObject([
    { subjectId: 'report-1', status: 'queued', error: { code: 'undelivered' } },
  ]);
});

test('an unreadable local file rejects its row', async () => {
  const { device, worker, getCurrentRows } = await createQueuedReport();
  jest.spyOn(device.files, 'getUploadPart').mockRejectedValue(new Error('EIO'));

  await worker.processQueue();

  expect(await getCurrentRows()).toMatchObject([{ error: { code: 'file_unreadable' } }]);
});

test('setting the clock back by a day does not postpone a retry', async () => {
  const { network, worker } = await createQueuedReport({ 'POST /reports': buildResponse(500, '') });
  await worker.processQueue();

  jest.setSystemTime(Date.now() - 24 * 3_600_000);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(network.getRequests('POST /reports')).toHaveLength(2);
});
