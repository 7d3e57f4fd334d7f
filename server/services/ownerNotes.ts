// "Send to owner": typed work that could not be saved.
import { isOwner } from '../../domain/access';
import type { Activity } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import { written } from '../../domain/effects/lateWrites';
import { scheduleFollowUp } from '../../domain/effects/schedulingEffects';
import { LIMITS } from '../../domain/limits';
import { readPhone } from '../../domain/phoneNumbers';
import type { Customer } from '../../domain/records';
import type { OwnerNoteRequest } from '../../domain/requests/accountRequests';
import { activitiesQuery, activityOf, logActivity, OWNERS } from '../repositories/activities';
import { findCustomerWithPhone } from '../repositories/effectQueries';
import { findRecord } from '../repositories/records';
import type { WriteScope } from '../repositories/scope';
import { staffOf } from '../repositories/users';
import { runEffect } from './runEffect';

async function customerOf(scope: WriteScope, { customerId, phone }: OwnerNoteRequest): Promise<Customer | undefined> {
  const byId = customerId ? await findRecord(scope, 'customers', customerId) : undefined;
  const phoneE164 = phone && readPhone(phone, scope.business.country).value;
  return byId ?? (phoneE164 ? findCustomerWithPhone(scope, { id: '', phoneE164 }) : undefined);
}

async function scheduleForOwner(scope: WriteScope, customer: Customer, { text, dueAt = scope.at }: OwnerNoteRequest): Promise<void> {
  const owners = (await staffOf(scope)).filter(person => person.active && isOwner(person));
  const assignedUserId = (owners.find(({ id }) => id === customer.assignedUserId) ?? owners[0])?.id;
  await runEffect({ ...scope, user: { ...scope.user, role: 'owner' } }, context => {
    const { item } = scheduleFollowUp(context, { id: context.newId(), customerId: customer.id, channel: 'call', dueAt, assignedUserId });
    context.records.save('followUps', { ...item, ownerNote: text.slice(0, LIMITS.note) });
  });
}

/** The same note is logged once. The answer is the same whether or not the customer exists, since the sender may not see them. */
export async function sendToOwner(scope: WriteScope, note: OwnerNoteRequest): Promise<WriteAnswer<Activity>> {
  const logged = await activitiesQuery(scope, { entityId: note.id, userId: scope.userId }).execute();
  const earlier = logged.map(activityOf).find(({ detail }) => detail.note === note.text);
  if (earlier) return written(earlier);
  const customer = await customerOf({ ...scope, user: { ...scope.user, role: 'owner' } }, note);
  if (customer) await scheduleForOwner(scope, customer, note);
  const detail = { event: 'sent_to_owner', note: note.text } as const;
  return written(
    await logActivity(scope, { entity: 'user', entityId: note.id, action: 'create', detail, customerId: customer?.id, recipient: OWNERS })
  );
}
