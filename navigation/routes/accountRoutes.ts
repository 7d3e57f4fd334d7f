import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';
import { SalesReportsScreen } from '../../screens/reports/SalesReportsScreen';
import { BusinessProfileScreen } from '../../screens/settings/BusinessProfileScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { MoreScreen } from '../../screens/settings/MoreScreen';
import { OpeningHoursScreen } from '../../screens/settings/OpeningHoursScreen';
import { SettingsMenuScreen } from '../../screens/settings/SettingsMenuScreen';
import { ActivityLogScreen } from '../../screens/team/ActivityLogScreen';
import { TeamMemberScreen } from '../../screens/team/TeamMemberScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import type { RouteTable } from '../routeTable';

export const accountRoutes: RouteTable = {
  Dashboard: DashboardScreen,
  Reports: SalesReportsScreen,
  More: MoreScreen,
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  ActivityLog: ActivityLogScreen,
  Settings: SettingsMenuScreen,
  BusinessProfile: BusinessProfileScreen,
  OpeningHours: OpeningHoursScreen,
  Password: ChangePasswordScreen,
};
