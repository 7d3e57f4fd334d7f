import type { CompletionAnswer } from '../../domain/answers';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { RecordKind } from '../../domain/records';
import type { Changes } from '../../repositories/RecordCache';

export type SyncNotice =
  | { about: 'conflict'; kind: RecordKind; subject: string }
  | { about: 'secondCompletion'; subject: string; earlierSuccessor: CompletionAnswer['earlierSuccessor'] }
  | { about: 'refusal'; subject: string }
  | { about: 'assigned'; customers: number; followUps: number; subject: string };

/** What someone else has just handed to this user. */
export function assignmentNotice(before: LocalRecords, changes: Changes): SyncNotice | null {
  const myId = before.me.id;
  const isNewlyMine = (record: { assignedUserId: string; createdBy: string }, known?: { assignedUserId: string }): boolean =>
    record.assignedUserId === myId && (known ? known.assignedUserId !== myId : record.createdBy !== myId);
  const customers = changes.customers.filter(each => !each.archived && isNewlyMine(each, before.customers.get(each.id)));
  const followUps = changes.followUps.filter(each => each.status === 'pending' && isNewlyMine(each, before.followUps.get(each.id)));
  const id = customers[0]?.id ?? followUps[0]?.customerId;
  if (!id) return null;
  const subject = (changes.customers.find(customer => customer.id === id) ?? before.customers.get(id))?.name ?? '';
  return { about: 'assigned', customers: customers.length, followUps: followUps.length, subject };
}
