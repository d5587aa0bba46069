import { formatNumber, normalizeDigits, parseDecimalInput } from './numbers';

const LAKH = 100_000;
const CRORE = 100 * LAKH;
const MONEY_INPUT = /^(?:₹|rs\.?|inr)?(.*?)(lakhs?|lacs?|l|crores?|cr)?\s*(?:\/-)?$/i;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/**
 * Parses rupees as typed, such as `₹ 12,50,000` or `12.5 lakh`.
 * Returns null for blank text and NaN for text that is not an amount.
 */
export function parseMoneyInput(text: string): number | null {
  const trimmedText = normalizeDigits(text).trim();
  if (trimmedText === '') return null;
  const [, amount = '', unit] = MONEY_INPUT.exec(trimmedText) ?? [];
  const value = parseDecimalInput(amount) ?? NaN;
  if (!unit) return roundToHundredths(value);
  return roundToHundredths(value * (/^c/i.test(unit) ? CRORE : LAKH));
}

/** `₹12,50,000` or `₹99.50` */
export function formatMoney(rupees: number): string {
  const [wholeRupees, paise] = rupees.toFixed(2).split('.');
  return `₹${formatNumber(Number(wholeRupees))}${paise === '00' ? '' : `.${paise}`}`;
}

/** `₹85,000`, `₹12.5 lakh` or `₹1.25 crore` */
export function formatCompactMoney(rupees: number): string {
  if (rupees < LAKH) return formatMoney(rupees);
  const lakhs = roundToHundredths(rupees / LAKH);
  return lakhs < 100
    ? `₹${formatNumber(lakhs)} lakh`
    : `₹${formatNumber(roundToHundredths(rupees / CRORE))} crore`;
}
