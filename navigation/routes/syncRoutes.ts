import type { RouteTable } from '../routeTable';

export const syncRoutes: RouteTable = {};
