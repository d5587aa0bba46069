export type ScanRoutes = {
  LabelScanner: undefined;
  LabelLookup: { equipmentId: string };
};
