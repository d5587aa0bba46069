import * as fc from 'fast-check';
import initSqlJs from 'sql.js';

import { runSequence, sequenceArbitrary } from './simulation/sequences';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 300);
const SEED = Number(process.env.SYNC_SEQUENCE_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 500;

// Jest maps the stack trace of each simulated network error, which would dominate the run time.
Error.stackTraceLimit = 0;

test(
  'every submitted report and meeting arrives once with its files, or stays with a reason',
  async () => {
    const { Database } = await initSqlJs();

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, (steps) => runSequence(new Database(), steps)),
      { numRuns: SEQUENCE_COUNT, seed: SEED, includeErrorInReport: true },
    );
  },
  TIMEOUT_MS,
);
