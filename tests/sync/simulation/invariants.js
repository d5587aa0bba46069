import assert from 'node:assert/strict';

import { selectQueueRows } from '../../../src/storage/queue';

function getFiles({ content }) {
  return [...content.attachments, content.signature];
}

/** Compares as JSON, because the values come from both sides of Jest's sandbox. */
function assertSameJson(actual, expected, message) {
  assert.equal(JSON.stringify(actual), JSON.stringify(expected), message);
}

function assertReportOnServer(server, id, expected) {
  const { jobId, submission } = server.reports.get(id);
  assertSameJson(
    [jobId, submission.workDone],
    [expected.assignment.id, expected.content.workDone],
    `${id} arrived with other content`,
  );
  assertSameJson(
    server
      .getAttachments(id)
      .map(({ file }) => file)
      .sort(),
    getFiles(expected)
      .map((file) => `content of ${file.id}`)
      .sort(),
    `${id} arrived with other files`,
  );
}

function assertReportOnPhone({ phone, deletedPaths }, upload, expected) {
  assertSameJson(upload?.draft.content, expected.content, `${expected.reportId} is lost`);
  for (const { path } of getFiles(expected))
    assert(phone.files.has(path) || deletedPaths.has(path), `${path} is lost`);
}

/** Holds at all times: each record is on the server once and complete, or complete on Uploads. */
export async function assertNoLossOrDuplicate(simulation) {
  const { server, phone, expectedReports, expectedMeetings } = simulation;
  const uploads = new Map((await simulation.getUploads()).map((upload) => [upload.id, upload]));
  for (const [id, expected] of expectedReports) {
    if (server.reports.get(id)?.submission) assertReportOnServer(server, id, expected);
    else assertReportOnPhone(simulation, uploads.get(id), expected);
  }
  for (const [id, expected] of expectedMeetings)
    assertSameJson((server.meetings.get(id) ?? uploads.get(id))?.body, expected, `${id} is lost`);
  for (const id of [...expectedReports.keys(), ...expectedMeetings.keys()])
    assert(server.arrivals.indexOf(id) === server.arrivals.lastIndexOf(id), `${id} arrived twice`);

  assert.ifError(phone.unexpectedErrors[0]);
}

/** Holds once transient faults have ended: whatever remains on the phone shows a reason. */
export async function assertQueueSettled(simulation) {
  const { phone } = simulation;
  const uploads = await simulation.getUploads();
  for (const { id, currentRow } of uploads)
    assert(currentRow.status === 'failed' || currentRow.error, `${id} is unsent without a reason`);

  const draftIds = (await simulation.getDrafts()).map(({ reportId }) => reportId);
  const visibleIds = [...draftIds, ...uploads.map(({ id }) => id)];
  for (const { subjectId, operation } of await selectQueueRows(phone.connection))
    assert(visibleIds.includes(subjectId), `${operation.type} of ${subjectId} is on no screen`);
  for (const path of phone.files.keys())
    assert(draftIds.includes(path.split('/')[1]), `${path} belongs to no draft`);
}

/** A discarded meeting remains only if it is too old to delete. */
export function assertDiscardedMeetingsDeleted({ server, expectedMeetings }) {
  for (const [id, { isDeletable }] of server.meetings)
    assert(expectedMeetings.has(id) || !isDeletable, `${id} was discarded but is on the server`);
}

/** Holds after each job is assigned back and retried: only a defect of the record keeps it unsent. */
export async function assertRecovered(simulation) {
  const recoverableCodes = [
    'job_cancelled',
    'job_reassigned',
    'draft_deleted',
    'attachment_missing',
  ];
  for (const { id, currentRow } of await simulation.getUploads()) {
    const code = currentRow.error?.code;
    assert(!recoverableCodes.includes(code), `${id} is still ${code}`);
  }
}
