import type { IconName } from '../../components/Icon';
import type { Channel } from '../../domain/vocabulary';

export const CHANNEL_ICONS: Record<Channel, IconName> = { call: 'call', visit: 'storefront', message: 'chat' };
