import { buildErrorResponse, buildResponse } from '../../support/fakeNetwork';

const EQUIPMENT_HOURS = 5000;

function buildRejection(status, code, field = null) {
  return buildErrorResponse(status, `Rejected: ${code}`, { code, field });
}

/** The rules of the server's reports, attachment_api, dispatch and sales apps, for one user. */
export class FakeServer {
  reports = new Map();
  attachments = new Map();
  meetings = new Map();
  deletedMeetingIds = new Set();
  /** One id for each submission or meeting that the server accepted as new. */
  arrivals = [];

  constructor(jobIds) {
    this.jobs = new Map(jobIds.map((id) => [id, { id, status: 'assigned', isOwn: true }]));
  }

  routes = {
    'GET /me': () => ({ id: 'user-1' }),
    'POST /reports': ({ body }) => this.startReport(body),
    'POST /attachments': ({ body }) => this.uploadAttachment(body),
    'POST /reports/*/submit': ({ pathSegments, body }) => this.submitReport(pathSegments[1], body),
    'DELETE /reports/*': ({ pathSegments }) => this.deleteReport(pathSegments[1]),
    'POST /meetings': ({ body }) => this.createMeeting(body),
    'DELETE /meetings/*': ({ pathSegments }) => this.deleteMeeting(pathSegments[1]),
  };

  /** Cancels or reassigns a job as a coordinator does, which deletes its draft. */
  updateJob(jobId, changes) {
    const job = this.jobs.get(jobId);
    if (job.status === 'submitted') return;
    Object.assign(job, changes);
    this.deleteDraft(jobId);
  }

  endMeetingDeletionPeriod() {
    for (const meeting of this.meetings.values()) meeting.isDeletable = false;
  }

  getAttachments(reportId) {
    return [...this.attachments.values()].filter(({ parentId }) => parentId === reportId);
  }

  startReport({ id, jobId, retainedAttachmentIds }) {
    const storedReport = this.reports.get(id);
    if (storedReport) {
      if (!storedReport.submission && retainedAttachmentIds)
        this.deleteAttachments(id, (file) => !retainedAttachmentIds.includes(file.id));
      return { id };
    }
    const job = this.jobs.get(jobId);
    if (!job.isOwn) return buildRejection(403, 'job_reassigned');
    if (job.status === 'cancelled') return buildRejection(409, 'job_cancelled');
    if (job.status === 'submitted') return buildRejection(409, 'job_submitted');
    this.deleteDraft(jobId);
    this.reports.set(id, { id, jobId, submission: null });
    job.status = 'in_progress';
    return buildResponse(201, { id });
  }

  uploadAttachment(attachment) {
    const { id, parentId, kind } = attachment;
    if (this.attachments.has(id)) return { id };
    const report = this.reports.get(parentId);
    if (!report) return buildRejection(404, 'draft_deleted');
    if (report.submission) return buildRejection(409, 'report_locked');
    if (kind === 'signature') this.deleteAttachments(parentId, (file) => file.kind === kind);
    this.attachments.set(id, attachment);
    return buildResponse(201, { id });
  }

  submitReport(id, submission) {
    const report = this.reports.get(id);
    if (!report) return buildRejection(404, 'draft_deleted');
    if (report.submission) return { id };
    const listedIds = [
      ...submission.attachments.map((file) => file.id),
      submission.signatureFileId,
    ];
    if (listedIds.some((fileId) => this.attachments.get(fileId)?.parentId !== id))
      return buildRejection(400, 'attachment_missing', 'attachments');
    if (submission.runningHours < EQUIPMENT_HOURS)
      return buildRejection(400, 'below_minimum', 'runningHours');
    this.deleteAttachments(id, (file) => !listedIds.includes(file.id));
    report.submission = submission;
    this.jobs.get(report.jobId).status = 'submitted';
    this.arrivals.push(id);
    return { id };
  }

  deleteReport(id) {
    const report = this.reports.get(id);
    if (report?.submission) return buildRejection(409, 'report_locked');
    if (report) this.updateJob(report.jobId, { status: 'assigned' });
    return buildResponse(204, '');
  }

  createMeeting(body) {
    const { id, contactMobile } = body;
    if (!/^\+91\d{10}$/.test(contactMobile))
      return buildRejection(400, 'invalid_mobile', 'contactMobile');
    if (this.meetings.has(id)) return { id };
    if (this.deletedMeetingIds.has(id)) return buildRejection(409, 'meeting_deleted');
    this.meetings.set(id, { body, isDeletable: true });
    this.arrivals.push(id);
    return buildResponse(201, { id });
  }

  deleteMeeting(id) {
    if (this.meetings.get(id)?.isDeletable === false)
      return buildRejection(409, 'deletion_period_over');
    this.meetings.delete(id);
    this.deletedMeetingIds.add(id);
    return buildResponse(204, '');
  }

  deleteDraft(jobId) {
    for (const report of this.reports.values()) {
      if (report.jobId !== jobId || report.submission) continue;
      this.deleteAttachments(report.id, () => true);
      this.reports.delete(report.id);
    }
  }

  deleteAttachments(reportId, predicate) {
    for (const { id } of this.getAttachments(reportId).filter(predicate))
      this.attachments.delete(id);
  }
}
