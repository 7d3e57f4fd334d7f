import type { RouteTable } from '../routeTable';

export const catalogueRoutes: RouteTable = {};
