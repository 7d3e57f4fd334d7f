import type { AccountParams } from './accountParams';
import type { FollowUpParams } from './followUpParams';
import type { RecordParams } from './recordParams';

/** Every tab's stack holds all of these, so a record opens inside the tab that the user is in. */
export type ScreenParams = AccountParams & RecordParams & FollowUpParams & { UnsentWork: undefined; Notices: undefined };

export type ScreenName = keyof ScreenParams;

export const TAB_ROOTS = ['Dashboard', 'Customers', 'Quotations', 'FollowUps', 'More'] as const satisfies readonly ScreenName[];
export type TabRoot = (typeof TAB_ROOTS)[number];
