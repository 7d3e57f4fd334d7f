import type { RouteTable } from '../routeTable';

export const followUpRoutes: RouteTable = {};
