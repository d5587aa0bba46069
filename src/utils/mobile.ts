import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeDigits } from './numbers';

// The parser would drop this suffix, but the server rejects it.
const LETTER_AFTER_DIGIT = /\d[\W_]*[A-Za-z]/;

/** Formats an E.164 number as `+91 98000 00001`. */
export function formatMobile(mobile: string): string {
  return parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;
}

/** Whether `text` is one complete number. A number without a country code is in `region`. */
export function isValidMobile(text: string, region: string): boolean {
  const normalizedText = normalizeDigits(text);
  if (LETTER_AFTER_DIGIT.test(normalizedText)) return false;
  const number = parsePhoneNumberFromString(normalizedText, region as CountryCode);
  return number !== undefined && number.isValid() && !number.ext;
}
