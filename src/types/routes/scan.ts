export type ScanRoutes = {
  LabelScanner: undefined;
};
