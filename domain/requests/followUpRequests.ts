import { z } from 'zod';
import { fieldNames } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { CHANNELS, CONTACT_RESULTS } from '../vocabulary';
import { choiceField, idField, instantField, optionalText, seenVersion } from './fields';

const id = idField(fieldNames.id);
const customerId = idField(fieldNames.customer);
const channel = choiceField(fieldNames.channel, CHANNELS);
const links = { projectId: idField(fieldNames.project).nullish(), quotationId: idField(fieldNames.quotation).nullish() };
const plan = z.object({ dueAt: instantField(fieldNames.dueAt), channel, purpose: optionalText(fieldNames.purpose) });
const followUpFields = plan.extend({ ...links, assignedUserId: idField(fieldNames.assignee).optional() });

export const followUpCreate = followUpFields.extend({ id, customerId });
export const followUpPatch = followUpFields.partial().extend(seenVersion);

export const completionRequest = z.object({
  result: choiceField(fieldNames.result, CONTACT_RESULTS).nullish(),
  outcome: optionalText(fieldNames.note, LIMITS.note),
  completedAt: instantField(fieldNames.completedAt).optional(),
  next: plan.extend({ id }).nullish(),
});

/** A contact that was never scheduled: made and completed in one write. */
export const contactLogRequest = completionRequest.extend({ id, customerId, channel, ...links });

export const cancellationRequest = z.object({ reason: optionalText(fieldNames.reason, LIMITS.note) });

export type FollowUpCreate = z.output<typeof followUpCreate>;
export type FollowUpPatch = z.output<typeof followUpPatch>;
export type CompletionRequest = z.output<typeof completionRequest>;
export type NextStep = NonNullable<CompletionRequest['next']>;
export type ContactLogRequest = z.output<typeof contactLogRequest>;
export type CancellationRequest = z.output<typeof cancellationRequest>;
