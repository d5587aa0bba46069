export type AccountRoutes = {
  Profile: undefined;
};
