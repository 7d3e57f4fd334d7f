import { CalculatorScreen } from '../../screens/calculator/CalculatorScreen';
import { CustomerDetailScreen } from '../../screens/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../../screens/customers/CustomerFormScreen';
import { CustomerListScreen } from '../../screens/customers/CustomerListScreen';
import { ProductFormScreen } from '../../screens/products/ProductFormScreen';
import { ProductListScreen } from '../../screens/products/ProductListScreen';
import { ProjectDetailScreen } from '../../screens/projects/ProjectDetailScreen';
import { ProjectFormScreen } from '../../screens/projects/ProjectFormScreen';
import { ProjectListScreen } from '../../screens/projects/ProjectListScreen';
import type { RouteTable } from '../routeTable';

export const catalogueRoutes: RouteTable = {
  Customers: CustomerListScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  Projects: ProjectListScreen,
  ProjectDetail: ProjectDetailScreen,
  ProjectForm: ProjectFormScreen,
  Products: ProductListScreen,
  ProductForm: ProductFormScreen,
  Calculator: CalculatorScreen,
};
