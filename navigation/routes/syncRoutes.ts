import { UnsentWorkScreen } from '../../screens/sync/UnsentWorkScreen';
import { NoticesScreen } from '../../screens/sync/NoticesScreen';
import type { RouteTable } from '../routeTable';

export const syncRoutes: RouteTable = { UnsentWork: UnsentWorkScreen, Notices: NoticesScreen };
