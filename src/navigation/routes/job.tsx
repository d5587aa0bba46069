export const jobRoutes = <></>;
