/** What happens around the user. Each command takes the simulation and a random index. */
import { JOB_IDS } from './Simulation';
import { selectItem } from './userCommands';
import { buildResponse } from '../../support/fakeNetwork';

const DAY_MS = 24 * 3_600_000;

async function selectPhoto(simulation, index) {
  const photos = (await simulation.getDrafts()).flatMap(({ content }) => content.attachments);
  return selectItem(photos, index);
}

export const ENVIRONMENT_COMMANDS = {
  disconnectNetwork: ({ network }) => (network.isOffline = true),
  connectNetwork: ({ network }) => (network.isOffline = false),

  cancelJob: ({ server }, index) =>
    server.updateJob(selectItem(JOB_IDS, index), { status: 'cancelled' }),
  reassignJob: ({ server }, index) =>
    server.updateJob(selectItem(JOB_IDS, index), { status: 'assigned', isOwn: false }),
  assignJobBack: ({ server }, index) =>
    server.updateJob(selectItem(JOB_IDS, index), { status: 'assigned', isOwn: true }),
  endMeetingDeletionPeriod: ({ server }) => server.endMeetingDeletionPeriod(),

  setClockBack: () => jest.setSystemTime(Date.now() - DAY_MS),

  async restartApp({ phone }) {
    phone.killApp();
    await phone.launchApp();
  },

  /** Kills the app after `index` more SQL statements or file operations, even in a transaction. */
  scheduleCrash({ phone }, index) {
    if (phone.app) phone.app.remainingStorageCalls = index;
  },

  async blockRecordAtFirewall(simulation, index) {
    const upload = selectItem(await simulation.getUploads(), index);
    if (upload)
      simulation.network.permanentFailures.set(upload.id, buildResponse(403, '<html></html>'));
  },

  async failPhotoOnServer(simulation, index) {
    const photo = await selectPhoto(simulation, index);
    if (photo) simulation.network.permanentFailures.set(photo.id, buildResponse(500, ''));
  },

  async deletePhotoFile(simulation, index) {
    const photo = await selectPhoto(simulation, index);
    if (!photo) return;
    simulation.phone.files.delete(photo.path);
    simulation.deletedPaths.add(photo.path);
  },

  async makePhotoUnreadable(simulation, index) {
    const photo = await selectPhoto(simulation, index);
    if (photo) simulation.phone.unreadablePaths.add(photo.path);
  },
};
