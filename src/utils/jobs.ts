import { addDays, formatPattern, formatWeekday, getDay, getDaysFromToday } from './dates';
import { formatCount } from './numbers';
import type { JobGroup, JobListItem } from '../types/api';

const FIRST_VISIT_HOUR = 10;
const LAST_VISIT_HOUR = 18;

/** A day (`YYYY-MM-DD`) and time (`HH:mm`) in the dealer's time zone. */
export type Schedule = { day: string; time: string };

export function isClosedGroup(group: JobGroup): boolean {
  return group === 'submitted' || group === 'cancelled';
}

export function isJobOverdue({ status, scheduledAt }: JobListItem): boolean {
  return !isClosedGroup(status) && getDaysFromToday(scheduledAt) < 0;
}

/** An open job without an engineer is shown as unassigned. */
export function getJobDisplayStatus({ status, engineerId }: JobListItem): JobGroup {
  return status === 'assigned' && engineerId === null ? 'unassigned' : status;
}

/** Says what cancelling or reassigning `job` discards; null if no draft can exist. */
export function getDraftWarning(job: JobListItem): string | null {
  const status = getJobDisplayStatus(job);
  if (status === 'in_progress')
    return `${job.engineerName} has started the report. That draft will be discarded.`;
  if (status === 'assigned')
    return `The job leaves ${job.engineerName}'s list. A draft started offline can't be submitted.`;
  return null;
}

/** `2 jobs on Mon 11 Jan`, or `2 open jobs` without `day`. */
export function formatWorkload(jobCount: number, day?: string): string {
  const noun = day ? 'job' : 'open job';
  const count = jobCount === 0 ? `No ${noun}s` : formatCount(jobCount, noun);
  return day ? `${count} on ${formatWeekday(day)}` : count;
}

/** Returns the next full hour within visiting hours. */
export function getDefaultSchedule(): Schedule {
  const hour = Math.max(Number(formatPattern(new Date(), 'H')) + 1, FIRST_VISIT_HOUR);
  return hour > LAST_VISIT_HOUR
    ? { day: addDays(getDay(), 1), time: `${FIRST_VISIT_HOUR}:00` }
    : { day: getDay(), time: `${hour}:00` };
}
