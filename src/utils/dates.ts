/**
 * Dates are shown in the dealer's time zone, whatever the phone's zone is.
 * An instant is an ISO timestamp or a Date; a day is a `YYYY-MM-DD` string.
 */
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

type DateValue = string | Date;

const DAY_FORMAT = 'YYYY-MM-DD';

let dealerTimeZone = 'UTC';
let wallClockFormatter = createWallClockFormatter(dealerTimeZone);

function createWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}

/** Returns the dealer's wall-clock time as a UTC value. The dayjs timezone plugin fails on Hermes. */
function toWallClock(value: DateValue): Dayjs {
  if (typeof value === 'string' && value.length === DAY_FORMAT.length) return dayjs.utc(value);
  const parts = wallClockFormatter.formatToParts(new Date(value));
  const getPart = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  return dayjs.utc(
    Date.UTC(
      getPart('year'),
      getPart('month') - 1,
      getPart('day'),
      getPart('hour'),
      getPart('minute'),
    ),
  );
}

export function setDealerTimeZone(timeZone: string): void {
  dealerTimeZone = timeZone;
  wallClockFormatter = createWallClockFormatter(timeZone);
}

export function getDealerTimeZone(): string {
  return dealerTimeZone;
}

/** Formats `value` with a dayjs `pattern`. */
export function formatPattern(value: DateValue, pattern: string): string {
  return toWallClock(value).format(pattern);
}

export function getDay(value: DateValue = new Date()): string {
  return formatPattern(value, DAY_FORMAT);
}

export function addDays(day: string, dayCount: number): string {
  return dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);
}

/** Returns the ISO instant at which the dealer's clock shows `time` (`HH:mm`) on `day`. */
export function toInstant(day: string, time: string): string {
  const target = dayjs.utc(`${day}T${time}`);
  const correctOffset = (estimate: Dayjs): Dayjs =>
    estimate.add(target.diff(toWallClock(estimate.toDate())));
  // The second correction accounts for a daylight saving transition near the target.
  return correctOffset(correctOffset(target)).toISOString();
}

/** Returns the number of calendar days from today; negative for a past day. */
export function getDaysFromToday(value: DateValue): number {
  return dayjs.utc(getDay(value)).diff(dayjs.utc(getDay()), 'day');
}

/** `11 Jan 2027` */
export function formatDate(value: DateValue): string {
  return formatPattern(value, 'D MMM YYYY');
}

/** `10:30 am`, with a no-break space. */
export function formatTime(value: DateValue): string {
  return formatPattern(value, 'h:mm\u00a0a');
}

/** `Mon 11 Jan`, with the year if it is not the current one. */
export function formatWeekday(value: DateValue): string {
  return `${formatPattern(value, 'ddd')} ${formatShortDate(value)}`;
}

/** `11 Jan`, with the year if it is not the current one. */
export function formatShortDate(value: DateValue): string {
  const isCurrentYear = toWallClock(value).year() === toWallClock(new Date()).year();
  return isCurrentYear ? formatPattern(value, 'D MMM') : formatDate(value);
}

/** `28 Dec to 3 Jan 2027` */
export function formatWeek(weekStart: string): string {
  return `${formatPattern(weekStart, 'D MMM')} to ${formatDate(addDays(weekStart, 6))}`;
}

export function getRelativeDayName(value: DateValue): string | undefined {
  return ['Yesterday', 'Today', 'Tomorrow'][getDaysFromToday(value) + 1];
}

/** `Today · Mon 11 Jan` or `Thu 14 Jan` */
export function formatDayHeading(value: DateValue): string {
  return [getRelativeDayName(value), formatWeekday(value)].filter(Boolean).join(' · ');
}

/** `Today, 10:30 am` or `Thu 14 Jan, 10:30 am` */
export function formatDateTime(value: DateValue): string {
  return `${getRelativeDayName(value) ?? formatWeekday(value)}, ${formatTime(value)}`;
}

export function formatGreeting(name: string): string {
  const hour = toWallClock(new Date()).hour();
  const period = hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';
  return `Good ${period}, ${name.split(' ')[0]}`;
}
