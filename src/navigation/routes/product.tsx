import { ProductDetailScreen } from '../../screens/visitor/ProductDetailScreen';
import { ProductListScreen } from '../../screens/visitor/ProductListScreen';
import { MainStack } from '../MainStack';

export const productRoutes = (
  <>
    <MainStack.Screen name="ProductList" component={ProductListScreen} />
    <MainStack.Screen name="ProductDetail" component={ProductDetailScreen} />
  </>
);
