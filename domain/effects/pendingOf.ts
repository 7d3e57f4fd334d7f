import type { FollowUp } from '../records';
import { compareText } from '../sortedRecords';
import type { EffectContext } from './EffectContext';

/** A customer's pending follow-ups, in due order. */
export const pendingOf = ({ records }: EffectContext, customerId: string): FollowUp[] =>
  records
    .ofCustomer('followUps', customerId)
    .filter(({ status }) => status === 'pending')
    .sort((a, b) => compareText(a.dueAt, b.dueAt) || compareText(a.id, b.id));
