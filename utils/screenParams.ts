import type { ListName } from '../domain/followUps/lists';
import type { AreaUnit, QuotationStatus } from '../domain/vocabulary';
import type { Packing } from '../domain/tiles';

/** What the calculator hands to a quotation line. */
export interface CalculatedLine extends Packing {
  productId: string | null;
  areaLabel: string | null;
  areaSqm: string;
  wastagePercent: string;
  boxes: number;
}

/** Every tab's stack holds all of these, so a record opens inside the tab that the user is in. */
export type ScreenParams = {
  Dashboard: undefined;
  Reports: undefined;
  Customers: { openInquiry?: boolean; staffId?: string } | undefined;
  CustomerDetail: { id: string };
  CustomerForm: { id?: string } | undefined;
  Projects: { staffId?: string } | undefined;
  ProjectDetail: { id: string };
  ProjectForm: { id?: string; customerId: string };
  Products: undefined;
  ProductForm: { id?: string } | undefined;
  Calculator: { areaSqm?: string; areaLabel?: string; unit?: AreaUnit; customerId?: string; projectId?: string } | undefined;
  Quotations: { status?: QuotationStatus; thisMonth?: boolean; staffId?: string } | undefined;
  QuotationEditor: { id?: string; customerId?: string; projectId?: string; calculated?: CalculatedLine } | undefined;
  QuotationPreview: { id: string };
  FollowUps: { list?: ListName; staffId?: string } | undefined;
  NoNextStep: { staffId?: string } | undefined;
  More: undefined;
  Team: undefined;
  TeamMember: { id: string };
  ActivityLog: undefined;
  Settings: undefined;
  BusinessProfile: undefined;
  OpeningHours: undefined;
  Password: undefined;
  NeedsAttention: undefined;
};

export type ScreenName = keyof ScreenParams;

export const TAB_ROOTS = ['Dashboard', 'Customers', 'Quotations', 'FollowUps', 'More'] as const satisfies readonly ScreenName[];
export type TabRoot = (typeof TAB_ROOTS)[number];
