import { buildAssignment } from '../../support/builders';
import { createFakeDevice } from '../../support/fakeDevice';
import { buildPage } from '../../support/fakeNetwork';
import { scanLabel } from '../../support/labels';
import { buildMessage, buildQuery } from '../../support/queries';
import { advanceTime } from '../../support/renderApp';
import { renderMyJobs } from '../../support/reports';

const PHOTO_PATH = 'user-1/complaints/photo-1/photo.jpg';

function renderJobWithComplaint(options) {
  const complaint = buildQuery({ messages: [buildMessage({ photoIds: ['photo-1'] })] });
  return renderMyJobs({ assignments: [buildAssignment({ complaint })], ...options });
}

test("a complaint's photo is stored before its job is opened", async () => {
  const { device } = await renderJobWithComplaint();

  expect([...device.storedFiles.keys()]).toEqual([PHOTO_PATH]);
});

test('a stored photo is not downloaded again', async () => {
  const { device, restartApp } = await renderJobWithComplaint();

  await restartApp();

  expect(device.files.downloadFile).toHaveBeenCalledTimes(1);
});

test('a failed download is retried on reconnection', async () => {
  const device = createFakeDevice();
  device.files.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));
  await renderJobWithComplaint({ device });

  device.networkEvents.emit(true);
  await advanceTime();

  expect(device.storedFiles.has(PHOTO_PATH)).toBe(true);
});

test('the photo of a withdrawn job is deleted', async () => {
  const { device, network } = await renderJobWithComplaint();
  network.routes['GET /assignments'] = buildPage([]);

  device.networkEvents.emit(true);
  await advanceTime();

  expect(device.storedFiles.has(PHOTO_PATH)).toBe(false);
});

test('scanning a label does not download a photo that is already downloading', async () => {
  const device = createFakeDevice();
  device.files.downloadFile.mockReturnValue(new Promise(() => undefined));
  await renderJobWithComplaint({ device });

  await scanLabel();

  expect(device.files.downloadFile).toHaveBeenCalledTimes(1);
});
