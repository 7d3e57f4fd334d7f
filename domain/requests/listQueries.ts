// The query strings of the API's lists and figures.
import { z } from 'zod';
import { queryNames, refusals } from '../../locales/en/refusals';
import { fieldNames, problems } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { FOLLOW_UP_STATUSES, PROJECT_STATUSES, QUOTATION_STATUSES } from '../vocabulary';
import { blankableText, choiceField, dateField, idField, instantField, requiredText, wholeField } from './fields';

const DEFAULT_PAGE_SIZE = 100;

const flag = (field: string): z.ZodOptional<z.ZodType<boolean, string>> =>
  z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'], error: problems.notFlag(field) }).optional();

const pageSize = z.preprocess(Number, wholeField(queryNames.limit, 1, LIMITS.pageSize));
const customerId = idField(fieldNames.customer).optional();
const assignedUserId = idField(fieldNames.assignee).optional();
const userId = idField(queryNames.user).optional();

export const pageQuery = z.object({
  limit: pageSize.default(DEFAULT_PAGE_SIZE),
  cursor: blankableText(queryNames.cursor, 12_000).optional(),
  updatedSince: instantField(queryNames.updatedSince).optional(),
});

export const syncQuery = pageQuery.extend({ limit: pageSize.default(LIMITS.pageSize) });

export const customerQuery = pageQuery.extend({
  search: blankableText(queryNames.search).optional(),
  assignedUserId,
  archived: flag(fieldNames.archived),
  openInquiry: flag(queryNames.openInquiry),
  noNextStep: flag(queryNames.noNextStep),
});

export const projectQuery = pageQuery.extend({
  customerId,
  assignedUserId,
  status: choiceField(fieldNames.status, PROJECT_STATUSES).optional(),
  active: flag(fieldNames.active),
});

export const productQuery = pageQuery.extend({ active: flag(fieldNames.active) });

export const quotationQuery = pageQuery.extend({
  search: blankableText(queryNames.search).optional(),
  customerId,
  projectId: idField(fieldNames.project).optional(),
  userId,
  status: choiceField(fieldNames.status, QUOTATION_STATUSES).optional(),
  createdFrom: instantField(queryNames.from).optional(),
  acceptedFrom: instantField(queryNames.from).optional(),
  order: choiceField(queryNames.order, ['oldest', 'newest']).optional(),
});

export const followUpQuery = pageQuery.extend({
  customerId,
  assignedUserId,
  status: choiceField(fieldNames.status, FOLLOW_UP_STATUSES).optional(),
  dueFrom: instantField(fieldNames.dueAt).optional(),
  dueBefore: instantField(fieldNames.dueAt).optional(),
});

export const activityQuery = pageQuery.extend({ entityId: idField(queryNames.entity).optional(), userId });

export const photoQuery = z.object({ size: choiceField(queryNames.size, ['full', 'small']).default('full') });

export const dashboardQuery = z.object({ userId, timeZone: requiredText(fieldNames.timeZone).optional() });

export const reportQuery = dashboardQuery
  .extend({ from: dateField(queryNames.from).optional(), to: dateField(queryNames.to).optional() })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: refusals.rangeBackwards });

export type PageQuery = z.output<typeof pageQuery>;
export type CustomerQuery = z.output<typeof customerQuery>;
export type ProjectQuery = z.output<typeof projectQuery>;
export type ProductQuery = z.output<typeof productQuery>;
export type QuotationQuery = z.output<typeof quotationQuery>;
export type FollowUpQuery = z.output<typeof followUpQuery>;
export type ActivityQuery = z.output<typeof activityQuery>;
export type DashboardQuery = z.output<typeof dashboardQuery>;
export type ReportQuery = z.output<typeof reportQuery>;
