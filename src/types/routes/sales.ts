import type { EnquiryStatus } from '../api';
import type { MeetingUpload } from '../sync';

export type SalesRoutes = {
  MeetingDetail: { meetingId: string };
  MeetingForm: { rejectedUpload: MeetingUpload } | undefined;
  /** `isRecentlyClosed` limits the list to enquiries won or lost in the last 90 days. */
  EnquiryList: { status?: EnquiryStatus; isRecentlyClosed?: boolean } | undefined;
  EnquiryDetail: { enquiryId: string };
  EnquiryForm: { meetingId: string; companyName: string };
  EnquiryStatusForm: { enquiryId: string; companyName: string; currentStatus: EnquiryStatus };
};
