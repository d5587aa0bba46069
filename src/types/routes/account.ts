export type AccountRoutes = {
  Linked: undefined;
  Profile: undefined;
  ProfileForm: undefined;
  ProfileSetup: undefined;
};
