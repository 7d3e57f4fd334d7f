// What colleagues have done that this user should be told of.
import type { Activity } from '../../domain/activity';
import type { LocalRecords, RecordTables } from '../../domain/LocalRecords';
import type { Customer, FollowUp } from '../../domain/records';
import type { Changes } from '../../repositories/RecordCache';
import type { SyncNotice } from './SyncNotice';

/** The device before and after one sync. `shown` has its unsent writes on top of `before`. */
export interface SyncStates {
  shown: LocalRecords;
  before: RecordTables;
  after: RecordTables;
  lastSyncedAt: string;
}

function assignmentNotices(changes: Changes, { shown, before, after, lastSyncedAt }: SyncStates): SyncNotice[] {
  const myId = shown.me.id;
  const isNewlyMine = (kind: 'customers' | 'followUps', record: Customer | FollowUp): boolean => {
    const isOwnNewRecord = record.createdBy === myId && (record.createdAt > lastSyncedAt || shown.unsentIds.has(record.id));
    const wasMine = [shown, before].some(records => records[kind].get(record.id)?.assignedUserId === myId);
    return record.assignedUserId === myId && !isOwnNewRecord && !wasMine;
  };
  const customers = changes.customers.filter(each => !each.archived && isNewlyMine('customers', each));
  // One that carries a note to the owner has a notice of its own.
  const followUps = changes.followUps.filter(each => each.status === 'pending' && !each.ownerNote && isNewlyMine('followUps', each));
  const named = customers.length ? customers : followUps;
  const [first] = named;
  if (!first) return [];
  const customerId = 'customerId' in first ? first.customerId : first.id;
  const subject = after.customers.get(customerId)?.name ?? '';
  const record = named.length === 1 && { customerId, recordId: first.id, version: first.updatedAt };
  return [
    {
      id: `${first.id} assigned ${named.length}`,
      about: 'assigned',
      subject,
      customers: customers.length,
      followUps: followUps.length,
      ...record,
    },
  ];
}

function activityNotice({ id, entityId, userName, detail }: Activity, changes: Changes, after: RecordTables): SyncNotice {
  if (detail.event === 'sent_to_owner') {
    const text = detail.note ?? '';
    const call = changes.followUps.find(({ ownerNote }) => ownerNote && text.startsWith(ownerNote));
    const subject = after.customers.get(call?.customerId ?? '')?.name ?? '';
    return { id, about: 'ownerNote', subject, customerId: call?.customerId, userName, text };
  }
  const { customerId, updatedAt: version } = after.followUps.get(entityId) ?? {};
  const { label = '', channel, dueAt } = detail;
  const plan = channel && dueAt ? { channel, dueAt } : undefined;
  return { id, about: 'nextStepReplaced', subject: label, customerId, recordId: entityId, version, userName, plan };
}

export const colleagueNotices = (changes: Changes, states: SyncStates): SyncNotice[] => [
  ...assignmentNotices(changes, states),
  ...changes.notices.map(activity => activityNotice(activity, changes, states.after)),
];
