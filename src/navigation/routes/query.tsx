export const queryRoutes = <></>;
