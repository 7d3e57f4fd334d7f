import type { RouteTable } from '../routeTable';

export const quotationRoutes: RouteTable = {};
