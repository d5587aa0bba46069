const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Western (125,000) or Indian (1,25,000) grouping. A leading zero marks a decimal comma instead.
const GROUPED_NUMBER = /^[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}(\.\d*)?$/;
// Arabic-Indic digits start at offset 0 of a 16-character row; Indic scripts' digits at offset 6.
const ARABIC_DIGIT = /[٠-٩۰-۹]/g;
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

const numberFormatter = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 6 });

/** Parses a number as typed. Returns null for blank text and NaN for text that is not a number. */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = normalizeDigits(text).trim();
  if (trimmedText === '') return null;
  const sign = /^[-−–]/.test(trimmedText) ? '-' : '';
  const magnitude = trimmedText.replace(/^[-−–+]\s*/, '');
  if (GROUPED_NUMBER.test(magnitude)) return Number(sign + magnitude.replace(/[, ]/g, ''));
  if (PLAIN_NUMBER.test(magnitude)) return Number(sign + magnitude.replace(',', '.'));
  return NaN;
}

/** Replaces the digits of localised keyboards with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

export function isNumber(value: number | null): value is number {
  return Number.isFinite(value);
}

/** `1,25,000` or `−7.5` */
export function formatNumber(value: number): string {
  return numberFormatter.format(value).replace('-', '−');
}

export function formatQuantity(value: number, unit: string): string {
  return `${formatNumber(value)} ${unit}`.trim();
}

/** `1 report` or `3 reports` */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return formatQuantity(count, count === 1 ? singular : plural);
}
