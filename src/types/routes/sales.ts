export type SalesRoutes = {
  MeetingDetail: { meetingId: string };
  EnquiryDetail: { enquiryId: string };
};
