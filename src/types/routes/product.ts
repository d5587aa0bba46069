export type ProductRoutes = {
  ProductList: undefined;
  ProductDetail: { productId: string };
};
