import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { MoreScreen } from '../../screens/settings/MoreScreen';
import { OpeningHoursScreen } from '../../screens/settings/OpeningHoursScreen';
import { TeamMemberScreen } from '../../screens/team/TeamMemberScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import type { RouteTable } from '../routeTable';

export const accountRoutes: RouteTable = {
  More: MoreScreen,
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  OpeningHours: OpeningHoursScreen,
  Password: ChangePasswordScreen,
};
