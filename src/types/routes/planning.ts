import type { SelectOption } from '../list';

export type PlanningRoutes = {
  /** The selected equipment is a route parameter, so that JobBatchForm can clear it. */
  DueSoon: { selection: SelectOption[] } | undefined;
  JobBatchForm: { equipment: SelectOption[] };
  NeedsAttention: undefined;
};
