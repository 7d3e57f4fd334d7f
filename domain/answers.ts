// The API's answers, other than a bare record.
import { z } from 'zod';
import { activitySchema } from './activity';
import {
  businessSchema,
  customerSchema,
  followUpSchema,
  productSchema,
  projectSchema,
  quotationSchema,
  RECORD_KINDS,
  staffMemberSchema,
  userSchema,
} from './records';
import { CONTACT_RESULTS, LOST_REASONS, PROJECT_STATUSES, QUOTATION_STATUSES } from './vocabulary';

export interface ItemAnswer<Item> {
  item: Item;
}

/** How a write was adjusted to fit what had changed since it was made. */
export const WRITE_REMARKS = ['product_restored', 'link_dropped', 'assigned_to_other', 'not_applied'] as const;
export type WriteRemark = (typeof WRITE_REMARKS)[number];

const versionsSchema = z
  .array(z.object({ id: z.guid(), from: z.iso.datetime(), to: z.iso.datetime() }))
  .optional()
  .describe('The `updatedAt` of each record that the write changed, before and after');

export const writeAnswerOf = (item: z.ZodType): z.ZodObject =>
  z.object({ item, conflict: z.boolean(), remarks: z.array(z.enum(WRITE_REMARKS)).optional(), versions: versionsSchema });

export interface WriteAnswer<Item> extends ItemAnswer<Item> {
  conflict: boolean;
  /** Left out when the write was stored just as it was sent. */
  remarks?: WriteRemark[];
}

export interface ListAnswer<Item> {
  items: Item[];
  nextCursor: string | null;
  removedIds: string[];
  syncedAt: string;
}

export const errorAnswerSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each dotted field path'),
  existingId: z.guid().optional(),
});

export const ERROR_SOURCE = 'tile-sales';

export const serverErrorSchema = errorAnswerSchema.extend({
  source: z.literal(ERROR_SOURCE).describe('Tells this server’s own refusal from a gateway’s'),
});

export const signInAnswerSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });

export const completionAnswerSchema = z.object({
  item: followUpSchema,
  next: followUpSchema.nullable(),
  conflict: z.boolean(),
  remarks: z.array(z.enum(WRITE_REMARKS)).optional(),
  versions: versionsSchema,
  earlierSuccessor: z.enum(['replaced', 'kept']).nullable().describe('What a second completion did with the first one’s successor'),
});

export const timelineAnswerSchema = z.object({
  items: z.array(activitySchema).describe('Newest first'),
  followUps: z.array(followUpSchema),
  quotations: z.array(quotationSchema),
});

export const syncAnswerSchema = z.object({
  epoch: z.string().describe('Changes when the server is restored from a backup; a device then syncs afresh'),
  account: z
    .object({ me: userSchema, business: businessSchema, staff: z.array(staffMemberSchema) })
    .nullable()
    .describe('On the first page, when any of it has changed'),
  customers: z.array(customerSchema),
  projects: z.array(projectSchema),
  products: z.array(productSchema),
  quotations: z.array(quotationSchema),
  followUps: z.array(followUpSchema),
  removed: z.array(z.object({ kind: z.enum(RECORD_KINDS), id: z.guid() })).describe('A removed customer takes their records along'),
  notices: z.array(activitySchema).describe('On the first page, what happened since that the caller should be told of'),
  total: z.int().nullable().describe('On the first page of a first sync, the number of records to come'),
  nextCursor: z.string().nullable(),
  syncedAt: z.iso.datetime(),
});

const monthCounts = z.object({ draft: z.int(), sent: z.int(), accepted: z.int() });

export const dashboardAnswerSchema = z.object({
  openInquiries: z.int(),
  noNextStep: z.int(),
  activeProjects: z.int(),
  quotationsThisMonth: monthCounts,
  followUpsToday: z.int(),
  followUpsOverdue: z.int(),
  acceptedValueThisMonth: z.string(),
  acceptedByMonth: z.array(z.object({ month: z.string().describe('YYYY-MM'), value: z.string() })).describe('Six months, oldest first'),
  withColleagues: monthCounts
    .extend({ acceptedValue: z.string() })
    .optional()
    .describe('For a salesperson, the part of this month’s quotations whose customers are now a colleague’s'),
});

const percent = z.string().nullable().describe('To one decimal place; null when there is nothing to divide by');

const followUpFiguresSchema = z.object({
  due: z.int(),
  doneOnTime: z.int(),
  doneLate: z.int(),
  open: z.int(),
  cancelled: z.int(),
  moved: z.int().describe('The times that these follow-ups were moved to a later day'),
  completionPercent: percent,
  results: z.record(z.enum(CONTACT_RESULTS), z.int()),
});

const person = { userId: z.guid(), name: z.string() };

const lostReasons = z.record(z.enum(LOST_REASONS), z.int()).describe('Customers, by the reason given with a contact or a rejection');

export const reportAnswerSchema = z.object({
  quotationsByStatus: z.record(z.enum(QUOTATION_STATUSES).exclude(['superseded']), z.object({ count: z.int(), value: z.string() })),
  conversion: z.object({ shared: z.int(), accepted: z.int(), percent }),
  valueByStaff: z.array(z.object({ ...person, count: z.int(), value: z.string() })),
  followUps: followUpFiguresSchema,
  followUpsByStaff: z.array(followUpFiguresSchema.extend({ ...person, lostReasons })),
  lostReasons,
  newInquiries: z.int().describe('Customers added'),
  projectsByStatus: z.record(z.enum(PROJECT_STATUSES), z.int()).describe('Of the projects made in the range'),
});

export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
export type SignInAnswer = z.infer<typeof signInAnswerSchema>;
export type CompletionAnswer = z.infer<typeof completionAnswerSchema>;
export type TimelineAnswer = z.infer<typeof timelineAnswerSchema>;
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
export type DashboardAnswer = z.infer<typeof dashboardAnswerSchema>;
export type FollowUpFigures = z.infer<typeof followUpFiguresSchema>;
export type ReportAnswer = z.infer<typeof reportAnswerSchema>;
