import * as fc from 'fast-check';

import { FAULTS } from './FaultyNetwork';
import { JOB_IDS, Simulation } from './Simulation';
import { ENVIRONMENT_COMMANDS } from './environmentCommands';
import {
  assertDiscardedMeetingsDeleted,
  assertNoLossOrDuplicate,
  assertQueueSettled,
  assertRecovered,
} from './invariants';
import { retryUpload, USER_COMMANDS } from './userCommands';
import { tokenRejectionEvents } from '../../../src/services/apiClient';

// Longer than a request timeout, one row's longest retry delay, and every retry of an upload.
const SETTLE_TIME_MS = 320_000;

const stepArbitrary = fc.record({
  command: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom('submitReport', 'saveMeeting', 'connectNetwork') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(USER_COMMANDS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ENVIRONMENT_COMMANDS)) },
  ),
  index: fc.nat(47),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 2 }),
  // The number of requests that succeed before `faults` apply.
  faultOffset: fc.nat(4),
  // The short delays end while a request or its response is in transit.
  delayMs: fc.constantFrom(0, 50, 150, 450, 750, 2_000, 6_000, 40_000, 160_000),
});

export const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

/** Runs `steps`, ends the transient faults, and throws if an invariant does not hold. */
export async function runSequence(sqlJsDatabase, steps) {
  const simulation = new Simulation(sqlJsDatabase);
  // A 401 ends the session, and the next user command signs in again.
  const removeListener = tokenRejectionEvents.addListener(() => simulation.phone.killApp());
  try {
    await simulation.phone.launchApp();
    for (const step of steps) {
      await runStep(simulation, step);
      await assertNoLossOrDuplicate(simulation);
    }
    await endTransientFaults(simulation);
    await assertNoLossOrDuplicate(simulation);
    await assertQueueSettled(simulation);
    assertDiscardedMeetingsDeleted(simulation);

    await assignJobsBackAndRetry(simulation);
    await assertNoLossOrDuplicate(simulation);
    await assertRecovered(simulation);
  } finally {
    removeListener();
    simulation.phone.killApp();
    jest.clearAllTimers();
    sqlJsDatabase.close();
  }
}

async function runStep(simulation, { command, index, faults, faultOffset, delayMs }) {
  simulation.network.pendingFaults = [...Array(faultOffset).fill('none'), ...faults];
  if (command in USER_COMMANDS)
    await simulation.runInApp((storage) => USER_COMMANDS[command](simulation, storage, index));
  else await ENVIRONMENT_COMMANDS[command](simulation, index);
  await simulation.advanceTime(delayMs);
}

/** Sends no event to a running app, which must recover on its own timers. */
async function endTransientFaults(simulation) {
  const { network, phone } = simulation;
  network.isOffline = false;
  network.pendingFaults = [];
  if (phone.app) phone.app.remainingStorageCalls = Infinity;
  // A 401 may still be in transit.
  await simulation.advanceTime(1_000);
  if (!phone.app) await phone.launchApp();
  await simulation.advanceTime(SETTLE_TIME_MS);
}

async function assignJobsBackAndRetry(simulation) {
  for (const jobId of JOB_IDS)
    simulation.server.updateJob(jobId, { status: 'assigned', isOwn: true });
  await simulation.runInApp(async (storage) => {
    for (const upload of await simulation.getUploads())
      if (upload.currentRow.status === 'rejected') await retryUpload(storage, upload);
  });
  await simulation.advanceTime(20_000);
}
