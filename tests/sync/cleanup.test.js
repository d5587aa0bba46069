import { selectQueueRows } from '../../src/storage/queue';
import { openUserStorage } from '../../src/storage/userStorage';
import { SyncWorker } from '../../src/sync/SyncWorker';
import { discardMeeting } from '../../src/sync/meetingQueue';
import { discardReport } from '../../src/sync/reportQueue';
import { createFakeDevice } from '../support/fakeDevice';
import { buildErrorResponse, installFakeNetwork } from '../support/fakeNetwork';
import { ACCEPTING_REPORT_ROUTES, queueReport } from '../support/reports';

test.each([
  ['DELETE /reports/*', discardReport],
  ['DELETE /meetings/*', discardMeeting],
])('a rejected %s leaves no queue row', async (route, discardRecord) => {
  installFakeNetwork({ [route]: buildErrorResponse(409, 'Too late.') });
  const storage = await openUserStorage(createFakeDevice(), 'user-1');
  await discardRecord(storage, 'record-1');

  await new SyncWorker(storage, jest.fn()).processQueue();

  expect(await storage.database.runTask(selectQueueRows)).toEqual([]);
});

test('the files of an interrupted discard are deleted with its queue row', async () => {
  installFakeNetwork(ACCEPTING_REPORT_ROUTES);
  const device = createFakeDevice();
  await queueReport(device);
  const storage = await openUserStorage(device, 'user-1');
  jest.spyOn(device.files, 'deleteDirectory').mockRejectedValueOnce(new Error('EINTR'));
  await expect(discardReport(storage, 'report-1')).rejects.toThrow('EINTR');

  await new SyncWorker(storage, jest.fn()).processQueue();

  expect(device.storedFiles.size).toBe(0);
});
