import { NeedsAttentionScreen } from '../../screens/sync/NeedsAttentionScreen';
import type { RouteTable } from '../routeTable';

export const syncRoutes: RouteTable = { NeedsAttention: NeedsAttentionScreen };
