import type { RouteTable } from '../routeTable';

export const accountRoutes: RouteTable = {};
