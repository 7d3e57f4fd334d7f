// What effects put in the activity log and the customer's timeline.
import type { ActivityDetail, FieldChange } from '../activity';
import type { FollowUp, Quotation, RecordKind, RecordTypes } from '../records';
import type { EffectContext } from './EffectContext';

export function logEvent(
  { events }: EffectContext,
  kind: RecordKind,
  record: RecordTypes[RecordKind],
  detail: ActivityDetail,
  recipientId?: string
): void {
  const customerId = 'customerId' in record ? record.customerId : kind === 'customers' ? record.id : undefined;
  events.push({ kind, id: record.id, customerId, recipientId, detail: 'name' in record ? { label: record.name, ...detail } : detail });
}

/** Each entry repeats the plan as it then stood, so that the timeline reads right after later edits. */
export function logFollowUpEvent(context: EffectContext, followUp: FollowUp, detail: ActivityDetail, recipientId?: string): void {
  const { channel, purpose, dueAt, customerId } = followUp;
  const label = context.records.require('customers', customerId).name;
  logEvent(context, 'followUps', followUp, { label, channel, purpose, dueAt, ...detail }, recipientId);
}

export function logQuotationEvent(context: EffectContext, quotation: Quotation, detail: ActivityDetail): void {
  const customerName = context.records.require('customers', quotation.customerId).name;
  logEvent(context, 'quotations', quotation, { label: quotation.number ?? undefined, version: quotation.version, customerName, ...detail });
}

type Texts = Record<string, string | null>;

export const changesBetween = (before: Texts, after: Texts): FieldChange[] =>
  Object.entries(before).flatMap(([field, from]) => (after[field] === from ? [] : { field, from, to: after[field] ?? null }));

/** The text that a patch replaces without its author having seen it, which the timeline keeps. */
export function replacedText<Item extends { updatedAt: string }>(
  before: Item,
  after: Item,
  patch: { updatedAt?: string },
  textsOf: (record: Item) => Texts
): Pick<ActivityDetail, 'changes'> {
  const changes = patch.updatedAt === before.updatedAt ? [] : changesBetween(textsOf(before), textsOf(after)).filter(({ from }) => from);
  return changes.length ? { changes } : {};
}
