export const salesRoutes = <></>;
