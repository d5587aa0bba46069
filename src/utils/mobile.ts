import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Formats an E.164 number as `+91 98000 00001`. */
export function formatMobile(mobile: string): string {
  return parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;
}
