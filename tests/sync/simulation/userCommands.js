/** What a user can do. Each command takes the simulation, the app's storage and a random index. */
import { JOB_IDS } from './Simulation';
import {
  discardMeeting,
  enqueueMeeting,
  retryMeeting,
  setMeetingLocation,
} from '../../../src/sync/meetingQueue';
import {
  discardReport,
  enqueueReport,
  reopenReport,
  retryReport,
  saveDraft,
  skipAttachment,
} from '../../../src/sync/reportQueue';
import { isBlocked } from '../../../src/utils/queue';
import { buildSignedDraft } from '../../support/builders';

const VALID_MOBILE = '+919800000042';

export function selectItem(items, index) {
  return items[index % items.length];
}

function createFile(simulation, reportId, kind) {
  const id = simulation.generateId(kind);
  const path = `user-1/${reportId}/${id}`;
  simulation.phone.files.set(path, `content of ${id}`);
  return { id, kind, path, mime: 'image/png', caption: '' };
}

/** Edits and signs the job's draft, adding a photo and keeping at most two earlier ones. */
async function editDraft(simulation, storage, index, runningHours = '5200') {
  const jobId = selectItem(JOB_IDS, index);
  let draft = (await simulation.getDrafts()).find(({ assignment }) => assignment.id === jobId);
  if (draft?.state === 'submitted') return null;
  if (!draft) {
    draft = buildSignedDraft({ reportId: simulation.generateId('report'), jobId, photoCount: 0 });
    draft.content.signature = null;
    await saveDraft(storage, draft);
  }
  const { reportId, content } = draft;
  draft.content = {
    ...content,
    runningHours,
    workDone: simulation.generateId('work'),
    attachments: [...content.attachments.slice(-2), createFile(simulation, reportId, 'photo')],
    signature: createFile(simulation, reportId, 'signature'),
  };
  await saveDraft(storage, draft);
  return draft;
}

async function submitReport(simulation, storage, index, runningHours) {
  const draft = await editDraft(simulation, storage, index, runningHours);
  if (!draft) return;
  await enqueueReport(storage, draft);
  simulation.expectedReports.set(draft.reportId, draft);
}

async function saveMeeting(simulation, storage, contactMobile) {
  const body = { id: simulation.generateId('meeting'), contactMobile, notes: 'First visit' };
  await enqueueMeeting(storage, { body, product: null });
  simulation.expectedMeetings.set(body.id, body);
}

async function selectUpload(simulation, index, predicate) {
  return selectItem((await simulation.getUploads()).filter(predicate), index);
}

function selectBlockedUpload(simulation, index) {
  return selectUpload(simulation, index, ({ currentRow }) => isBlocked(currentRow));
}

export function retryUpload(storage, upload) {
  return upload.draft
    ? retryReport(storage, upload)
    : retryMeeting(storage, upload.currentRow.id, upload);
}

export const USER_COMMANDS = {
  editDraft,
  submitReport,
  submitInvalidReport: (simulation, storage, index) =>
    submitReport(simulation, storage, index, '4900'),
  saveMeeting: (simulation, storage) => saveMeeting(simulation, storage, VALID_MOBILE),
  saveInvalidMeeting: (simulation, storage) => saveMeeting(simulation, storage, '98000'),

  async receiveLocation(simulation, storage, index) {
    const upload = await selectUpload(simulation, index, ({ isLocating }) => isLocating);
    if (!upload) return;
    const coordinates = { lat: 18.6, lng: 73.8 };
    await setMeetingLocation(storage, upload.id, coordinates);
    Object.assign(simulation.expectedMeetings.get(upload.id), coordinates);
  },

  async retryBlockedUpload(simulation, storage, index) {
    const upload = await selectBlockedUpload(simulation, index);
    if (upload) await retryUpload(storage, upload);
  },

  async editBlockedUpload(simulation, storage, index) {
    const upload = await selectBlockedUpload(simulation, index);
    if (upload?.draft) {
      await reopenReport(storage, upload.draft);
      simulation.expectedReports.delete(upload.id);
    } else if (upload) {
      const body = { ...upload.body, contactMobile: VALID_MOBILE, notes: 'Corrected' };
      await retryMeeting(storage, upload.currentRow.id, { body, product: null });
      simulation.expectedMeetings.set(upload.id, body);
    }
  },

  async skipBlockedPhoto(simulation, storage, index) {
    const upload = await selectBlockedUpload(simulation, index);
    const attachment = upload?.currentRow.operation.attachment;
    if (attachment?.kind !== 'photo') return;
    await skipAttachment(storage, upload.draft, attachment.id);
    const { content } = simulation.expectedReports.get(upload.id);
    content.attachments = content.attachments.filter(({ id }) => id !== attachment.id);
  },

  async discardReport(simulation, storage, index) {
    const draft = selectItem(await simulation.getDrafts(), index);
    if (!draft) return;
    // Only a draft or a blocked report offers Delete.
    const upload = (await simulation.getUploads()).find(({ id }) => id === draft.reportId);
    if (upload && !isBlocked(upload.currentRow)) return;
    try {
      await discardReport(storage, draft.reportId);
    } finally {
      // A crash can interrupt the discard before or after its commit.
      const drafts = await simulation.getDrafts();
      if (!drafts.some(({ reportId }) => reportId === draft.reportId))
        simulation.expectedReports.delete(draft.reportId);
    }
  },

  async discardMeeting(simulation, storage, index) {
    const upload = await selectUpload(simulation, index, ({ draft }) => !draft);
    if (!upload) return;
    await discardMeeting(storage, upload.id);
    simulation.expectedMeetings.delete(upload.id);
  },
};
