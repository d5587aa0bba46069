export type PlanningRoutes = {
  DueSoon: undefined;
  NeedsAttention: undefined;
};
