export const scanRoutes = <></>;
