export const customerRoutes = <></>;
