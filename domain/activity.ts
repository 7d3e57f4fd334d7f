import { z } from 'zod';
import type { RecordKind } from './records';
import { CHANNELS, CONTACT_RESULTS, LOST_REASONS } from './vocabulary';

const ACTIVITY_EVENTS = [
  'created',
  'edited',
  'deleted',
  'scheduled',
  'moved',
  'completed',
  'logged',
  'cancelled',
  'reopened',
  'reassigned',
  'archived',
  'shared',
  'accepted',
  'rejected',
  'revised',
  'deactivated',
  'reactivated',
  'sent_to_owner',
] as const;

const fieldChangeSchema = z.object({ field: z.string(), from: z.string().nullable(), to: z.string().nullable() });

const activityDetailSchema = z.object({
  event: z.enum(ACTIVITY_EVENTS),
  label: z.string().optional().describe('Names the record: a customer, project, product or user’s name, or a quotation’s number'),
  version: z.int().optional(),
  customerName: z.string().optional().describe('On a quotation’s entries'),
  channel: z.enum(CHANNELS).optional(),
  purpose: z.string().nullish(),
  dueAt: z.iso.datetime().optional(),
  fromDueAt: z.iso.datetime().optional(),
  completedAt: z.iso.datetime().nullish().describe('When the contact was made. Earlier than `at` if it was recorded offline'),
  result: z.enum(CONTACT_RESULTS).nullish(),
  note: z.string().nullish().describe('A completion’s note, a reason for cancelling, or the text sent to the owner'),
  assigneeName: z.string().optional(),
  lostReason: z.enum(LOST_REASONS).nullish(),
  changes: z.array(fieldChangeSchema).optional(),
  notApplied: z.boolean().optional().describe('It came after the follow-up was finished, and changed nothing'),
  withdrawnBy: z.enum(['undo', 'completion']).optional().describe('What took back a cancelled successor'),
});

export const activitySchema = z.object({
  id: z.guid(),
  businessId: z.guid(),
  userId: z.guid(),
  userName: z.string(),
  entity: z.enum(['customer', 'project', 'product', 'quotation', 'follow_up', 'user', 'invite', 'business']),
  entityId: z.guid(),
  action: z.enum(['create', 'update', 'delete', 'share', 'status']),
  detail: activityDetailSchema,
  at: z.iso.datetime(),
});

export type ActivityEvent = (typeof ACTIVITY_EVENTS)[number];
export type ActivityDetail = z.infer<typeof activityDetailSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const ENTITY_OF_KIND: Record<RecordKind, Activity['entity']> = {
  customers: 'customer',
  projects: 'project',
  products: 'product',
  quotations: 'quotation',
  followUps: 'follow_up',
};

const ACTIONS: Partial<Record<ActivityEvent, Activity['action']>> = {
  created: 'create',
  scheduled: 'create',
  logged: 'create',
  edited: 'update',
  moved: 'update',
  reassigned: 'update',
  deleted: 'delete',
  shared: 'share',
};

export const actionOf = (event: ActivityEvent): Activity['action'] => ACTIONS[event] ?? 'status';

const QUOTATION_MILESTONES: readonly ActivityEvent[] = ['shared', 'accepted', 'rejected', 'revised'];

/** All that happened to follow-ups, quotations shared, decided or revised, and text that a late write replaced. */
export const isTimelineEntry = ({ entity, detail }: Pick<Activity, 'entity' | 'detail'>): boolean =>
  entity === 'follow_up' || (entity === 'quotation' && QUOTATION_MILESTONES.includes(detail.event)) || !!detail.changes?.length;
