import { z } from 'zod';
import { fieldNames } from '../../locales/en/validation';
import { writeFieldNames } from '../../locales/en/writes';
import { LIMITS } from '../limits';
import { CHANNELS, CONTACT_RESULTS } from '../vocabulary';
import { choiceField, flagField, idField, instantField, optionalText, seenVersion } from './fields';
import { lostReasonField, ownTimeField } from './writeFields';

const id = idField(fieldNames.id);
const customerId = idField(fieldNames.customer);
const channel = choiceField(fieldNames.channel, CHANNELS);
const links = { projectId: idField(fieldNames.project).nullish(), quotationId: idField(fieldNames.quotation).nullish() };
const assignedUserId = idField(fieldNames.assignee).optional();
const plan = z.object({ dueAt: instantField(fieldNames.dueAt), channel, purpose: optionalText(fieldNames.purpose), assignedUserId });
const followUpFields = plan.extend(links);
const outcome = optionalText(fieldNames.note, LIMITS.note);
const completedAt = instantField(fieldNames.completedAt).optional();

export const followUpCreate = followUpFields.extend({ id, customerId, scheduledAt: ownTimeField });

export const followUpPatch = followUpFields.partial().extend({
  ...seenVersion,
  movedAt: ownTimeField,
  undoesMove: flagField(writeFieldNames.undoesMove).optional(),
  // These two correct the note of a done one.
  outcome,
  completedAt,
});

export const completionRequest = z.object({
  result: choiceField(fieldNames.result, CONTACT_RESULTS).nullish(),
  outcome,
  lostReason: lostReasonField,
  completedAt,
  channel: channel.optional(),
  ...links,
  next: plan.extend({ id }).nullish(),
});

/** A contact that was never scheduled: made and completed in one write. */
export const contactLogRequest = completionRequest.extend({ id, customerId, channel });

export const cancellationRequest = z.object({ reason: optionalText(fieldNames.reason, LIMITS.note), cancelledAt: ownTimeField });

export const reopenRequest = z.object({ completedAt });

export type FollowUpCreate = z.output<typeof followUpCreate>;
export type FollowUpPatch = z.output<typeof followUpPatch>;
export type CompletionRequest = z.output<typeof completionRequest>;
export type NextStep = NonNullable<CompletionRequest['next']>;
export type ContactLogRequest = z.output<typeof contactLogRequest>;
export type CancellationRequest = z.output<typeof cancellationRequest>;
export type ReopenRequest = z.output<typeof reopenRequest>;
