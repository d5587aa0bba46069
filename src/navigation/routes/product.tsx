export const productRoutes = <></>;
