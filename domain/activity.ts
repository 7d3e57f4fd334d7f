import { z } from 'zod';
import { CHANNELS, CONTACT_RESULTS } from './vocabulary';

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

const activityDetailSchema = z.object({
  event: z.enum(ACTIVITY_EVENTS),
  label: z.string().optional().describe('Names the record: a customer, project, product or user’s name, or a quotation’s number'),
  version: z.int().optional(),
  channel: z.enum(CHANNELS).optional(),
  purpose: z.string().nullish(),
  dueAt: z.iso.datetime().optional(),
  fromDueAt: z.iso.datetime().optional(),
  completedAt: z.iso.datetime().nullish().describe('When the contact was made. Earlier than `at` if it was recorded offline'),
  result: z.enum(CONTACT_RESULTS).nullish(),
  note: z.string().nullish().describe('A completion’s note, a reason for cancelling, or the text sent to the owner'),
  assigneeName: z.string().optional(),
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
