import { CalculatorScreen } from '../../screens/calculator/CalculatorScreen';
import { ProductFormScreen } from '../../screens/products/ProductFormScreen';
import { ProductListScreen } from '../../screens/products/ProductListScreen';
import type { RouteTable } from '../routeTable';

export const catalogueRoutes: RouteTable = {
  Products: ProductListScreen,
  ProductForm: ProductFormScreen,
  Calculator: CalculatorScreen,
};
