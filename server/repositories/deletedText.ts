// A deleted customer or project leaves no notes, address or phone behind. The activity log keeps who did what, and the record's name.
import type { Activity } from '../../domain/activity';
import { answerItemIdOf, dropAnswers, receiptsOfCustomer } from './receipts';
import type { WriteScope } from './scope';

/** Takes and gives an activity's JSON. */
export function withoutTypedText(doc: string): string {
  const activity: Activity = JSON.parse(doc);
  const { note: _note, purpose: _purpose, changes: _changes, ...detail } = activity.detail;
  return JSON.stringify({ ...activity, detail });
}

/** Of a customer and all their records, or of the one project that is named. */
export async function eraseDeletedText({ sql }: WriteScope, customerId: string, projectId?: string): Promise<void> {
  const activities = await sql
    .selectFrom('activities')
    .select(['id', 'doc', 'entity'])
    .where(eb => eb.and({ customerId, entityId: projectId }))
    .execute();
  for (const activity of activities) {
    const doc = withoutTypedText(activity.doc);
    if (doc !== activity.doc) await sql.updateTable('activities').set({ doc }).where('id', '=', activity.id).execute();
  }

  const receipts = (await receiptsOfCustomer(sql, customerId)).filter(({ answer }) => !projectId || answerItemIdOf(answer) === projectId);
  // A note to the owner is answered with its activity, and its receipt names no customer.
  const noteIds = activities.flatMap(activity => (activity.entity === 'user' ? activity.id : []));
  const others = noteIds.length ? await receiptsOfCustomer(sql, null) : [];
  await dropAnswers(sql, [...receipts, ...others.filter(({ answer }) => noteIds.includes(answerItemIdOf(answer) ?? ''))]);
}
