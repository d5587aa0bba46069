export type CustomerRoutes = {
  CustomerList: undefined;
  CustomerDetail: { customerId: string };
};
