import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeDigits } from './numbers';

/** Formats an E.164 number as `+91 98000 00001`. */
export function formatMobile(mobile: string): string {
  return parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;
}

/** Whether `text` is one complete number. A number without a country code is in `region`. */
export function isValidMobile(text: string, region: string): boolean {
  const number = parsePhoneNumberFromString(normalizeDigits(text), region as CountryCode);
  return number !== undefined && number.isValid() && !number.ext;
}
