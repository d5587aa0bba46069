import type { Meeting, User } from '../types/api';
import type { LocalMeeting } from '../types/sync';

/** Returns a local meeting in the server's shape. `at` replaces the timestamps that the server sets. */
export function toMeeting({ body, product }: LocalMeeting, user: User): Meeting {
  const { enquiry, ...fields } = body;
  const enquirySummary = enquiry && {
    productId: null,
    budget: null,
    expectedClose: null,
    ...enquiry,
    product,
    meetingId: body.id,
    closedAt: null,
    createdAt: body.at,
  };
  return {
    customerId: null,
    lat: null,
    lng: null,
    notes: '',
    ...fields,
    salesEngineerId: user.id,
    salesEngineerName: user.name,
    outcome: enquiry?.status ?? null,
    enquiries: enquirySummary ? [enquirySummary] : [],
    createdAt: body.at,
    deletableUntil: body.at,
  };
}

export function isMeetingDeletable({ deletableUntil }: Meeting): boolean {
  return Date.now() < Date.parse(deletableUntil);
}
