import { NeedsAttentionScreen } from '../../screens/sync/NeedsAttentionScreen';
import { NoticesScreen } from '../../screens/sync/NoticesScreen';
import type { RouteTable } from '../routeTable';

export const syncRoutes: RouteTable = { NeedsAttention: NeedsAttentionScreen, Notices: NoticesScreen };
