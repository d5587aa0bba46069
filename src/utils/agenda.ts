import { formatDayHeading, getDaysFromToday } from './dates';
import type { Assignment } from '../types/api';
import type { Draft } from '../types/draft';
import type { ReportUpload } from '../types/sync';

export type AgendaItem = {
  id: string;
  assignment: Assignment;
  draft: Draft | undefined;
  upload: ReportUpload | undefined;
  /** The phone has an unfinished draft for a job that the server no longer assigns to the user. */
  isWithdrawn: boolean;
};

/** Combines the server's open jobs, in schedule order, with the work stored on the phone. */
export function buildAgenda(
  assignments: Assignment[],
  drafts: Draft[],
  uploads: ReportUpload[],
): AgendaItem[] {
  const withdrawnAssignments = drafts
    .filter(
      ({ state, assignment }) =>
        state !== 'submitted' && !assignments.some(({ id }) => id === assignment.id),
    )
    .map(({ assignment }) => assignment);
  return [...withdrawnAssignments, ...assignments].map((assignment) => ({
    id: assignment.id,
    assignment,
    draft: drafts.find((draft) => draft.assignment.id === assignment.id),
    upload: uploads.find(({ draft }) => draft.assignment.id === assignment.id),
    isWithdrawn: withdrawnAssignments.includes(assignment),
  }));
}

export function getAgendaGroup({ assignment, isWithdrawn }: AgendaItem): {
  title: string;
  isUrgent: boolean;
} {
  if (isWithdrawn) return { title: 'No longer assigned to you', isUrgent: true };
  if (getDaysFromToday(assignment.scheduledAt) < 0) return { title: 'Overdue', isUrgent: true };
  return { title: formatDayHeading(assignment.scheduledAt), isUrgent: false };
}
