import { FollowUpsScreen } from '../../screens/followUps/FollowUpsScreen';
import { NoNextStepScreen } from '../../screens/followUps/NoNextStepScreen';
import { MessageTextsScreen } from '../../screens/settings/MessageTextsScreen';
import type { RouteTable } from '../routeTable';

export const followUpRoutes: RouteTable = { FollowUps: FollowUpsScreen, NoNextStep: NoNextStepScreen, MessageTexts: MessageTextsScreen };
