export type AccountParams = {
  Dashboard: undefined;
  Reports: { staffId?: string } | undefined;
  More: undefined;
  Team: undefined;
  TeamMember: { id: string };
  ActivityLog: undefined;
  Settings: undefined;
  BusinessProfile: undefined;
  OpeningHours: undefined;
  Password: undefined;
};
