export type LabelRoutes = {
  LabelScanner: undefined;
  LabelLookup: { equipmentId: string };
};
