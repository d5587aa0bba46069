import { type CountryCode, parsePhoneNumberWithError } from 'libphonenumber-js/min';
import * as yup from 'yup';

import { buildMobileSchema } from './contactSchemas';
import { formatPattern, getDay, toInstant } from './dates';
import {
  buildEnquiryRequest,
  EMPTY_ENQUIRY_VALUES,
  enquirySchema,
  type EnquiryValues,
  toEnquiryValues,
} from './enquiryForm';
import { normalizeDigits } from './numbers';
import type { LocalMeeting } from '../types/sync';

export type MeetingValues = {
  companyName: string;
  customerId: string | null;
  contactName: string;
  contactMobile: string;
  date: string;
  time: string;
  notes: string;
  hasEnquiry: boolean;
  /** Kept while `hasEnquiry` is false, so that removing the enquiry by mistake loses no input. */
  enquiry: EnquiryValues;
};

export function buildMeetingSchema(phoneRegion: string): yup.AnySchema {
  return yup.object({
    companyName: yup.string().trim().required('Enter the company.'),
    contactName: yup.string().trim().required('Enter the name of the person you met.'),
    contactMobile: buildMobileSchema(phoneRegion),
    enquiry: yup.object().when('hasEnquiry', { is: true, then: () => enquirySchema }),
  });
}

export function buildEmptyMeetingValues(): MeetingValues {
  return {
    companyName: '',
    customerId: null,
    contactName: '',
    contactMobile: '',
    date: getDay(),
    time: formatPattern(new Date(), 'HH:mm'),
    notes: '',
    hasEnquiry: false,
    enquiry: EMPTY_ENQUIRY_VALUES,
  };
}

export function toMeetingValues({ body, product }: LocalMeeting): MeetingValues {
  return {
    companyName: body.companyName,
    customerId: body.customerId ?? null,
    contactName: body.contactName,
    contactMobile: body.contactMobile,
    date: getDay(body.at),
    time: formatPattern(body.at, 'HH:mm'),
    notes: body.notes ?? '',
    hasEnquiry: !!body.enquiry,
    enquiry: body.enquiry ? toEnquiryValues(body.enquiry, product) : EMPTY_ENQUIRY_VALUES,
  };
}

/** `values` must have passed the schema for `phoneRegion`. */
export function buildLocalMeeting(
  ids: { meetingId: string; enquiryId: string },
  values: MeetingValues,
  phoneRegion: string,
): LocalMeeting {
  const mobile = normalizeDigits(values.contactMobile);
  return {
    body: {
      id: ids.meetingId,
      companyName: values.companyName.trim(),
      customerId: values.customerId,
      contactName: values.contactName.trim(),
      contactMobile: parsePhoneNumberWithError(mobile, phoneRegion as CountryCode).number,
      at: toInstant(values.date, values.time),
      notes: values.notes.trim(),
      enquiry: values.hasEnquiry ? buildEnquiryRequest(ids.enquiryId, values.enquiry) : null,
    },
    product: values.hasEnquiry ? values.enquiry.product : null,
  };
}
