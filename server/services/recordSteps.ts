// The steps that the record services share.
import type { ActivityDetail, ActivityEvent } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import type { RecordKind, RecordTypes } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { fieldNames } from '../../locales/en/validation';
import { conflictError, notFound } from '../ApiError';
import { logActivity, type ActivityEntry } from '../repositories/activities';
import type { Columns } from '../repositories/recordColumns';
import { findRecord, insertRecord, replaceRecord } from '../repositories/records';
import type { ReadScope, WriteScope } from '../repositories/scope';

const ENTITIES: Record<RecordKind, ActivityEntry['entity']> = {
  customers: 'customer',
  projects: 'project',
  products: 'product',
  quotations: 'quotation',
  followUps: 'follow_up',
};

const ACTIONS: Partial<Record<ActivityEvent, ActivityEntry['action']>> = {
  created: 'create',
  scheduled: 'create',
  logged: 'create',
  edited: 'update',
  moved: 'update',
  reassigned: 'update',
  deleted: 'delete',
  shared: 'share',
};

export const actionOf = (event: ActivityEvent): ActivityEntry['action'] => ACTIONS[event] ?? 'status';

export async function requireRecord<Kind extends RecordKind>(scope: ReadScope, kind: Kind, id: string): Promise<RecordTypes[Kind]> {
  const record = await findRecord(scope, kind, id);
  if (!record) throw notFound(kind);
  return record;
}

/** A linked project or quotation must be the same customer's. */
export async function checkLinks(
  scope: ReadScope,
  customerId: string,
  links: { projectId?: string | null; quotationId?: string | null }
): Promise<void> {
  if (links.projectId && (await requireRecord(scope, 'projects', links.projectId)).customerId !== customerId) {
    throw new RuleError('projectId', refusals.otherCustomer(fieldNames.project));
  }
  if (links.quotationId && (await requireRecord(scope, 'quotations', links.quotationId)).customerId !== customerId) {
    throw new RuleError('quotationId', refusals.otherCustomer(fieldNames.quotation));
  }
}

export async function addRecord<Kind extends RecordKind>(
  scope: WriteScope,
  kind: Kind,
  record: RecordTypes[Kind],
  extra?: Columns<Kind>
): Promise<void> {
  if (!(await insertRecord(scope, kind, record, extra))) throw conflictError('duplicate_id', refusals.idTaken);
}

/** Stores `changed` as the record's new version. */
export async function saveChange<Kind extends RecordKind>(
  scope: WriteScope,
  kind: Kind,
  before: RecordTypes[Kind],
  changed: RecordTypes[Kind],
  extra?: Columns<Kind>
): Promise<RecordTypes[Kind]> {
  const after = { ...changed, updatedAt: scope.at };
  await replaceRecord(scope, kind, before, after, extra);
  return after;
}

export async function logEvent(
  scope: WriteScope,
  kind: RecordKind,
  record: RecordTypes[RecordKind],
  detail: ActivityDetail
): Promise<void> {
  const customerId = 'customerId' in record ? record.customerId : kind === 'customers' ? record.id : undefined;
  await logActivity(scope, { entity: ENTITIES[kind], entityId: record.id, action: actionOf(detail.event), customerId, detail });
}

export const written = <Item>(item: Item): WriteAnswer<Item> => ({ item, conflict: false });

/** The patch has been applied; `conflict` says whether its author had missed a change. */
export function patched<Item extends { updatedAt: string }>(item: Item, before: Item, patch: { updatedAt?: string }): WriteAnswer<Item> {
  return { item, conflict: patch.updatedAt !== undefined && patch.updatedAt !== before.updatedAt };
}
