import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import { isOwner } from '../../domain/access';
import type { Activity } from '../../domain/activity';
import type { ActivityQuery } from '../../domain/requests/listQueries';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Tables } from '../database/tables';
import type { Ordering } from './paging';
import { given } from './recordFilters';
import { activityInScope, ofVisibleCustomer, type ReadScope, type WriteScope } from './scope';

export type ActivityEntry = Pick<Activity, 'entity' | 'entityId' | 'action' | 'detail'> & { customerId?: string; recipient?: string };

/** The `recipient` of what every owner is told of. Any other is a user's id. */
export const OWNERS = 'owners';

const eb = expressionBuilder<Tables, 'activities'>();

/** Ids sort by the business's clock, then by order within a write. */
export const NEWEST_FIRST: Ordering = { column: 'id', descending: true };

const insertOne = precompiledQuery((sql, row: Tables['activities']) => sql.insertInto('activities').values(row));

export async function logActivity(scope: WriteScope, { customerId, recipient, detail, ...subject }: ActivityEntry): Promise<Activity> {
  const { sql, user, business, clock, at } = scope;
  const shared = {
    id: timeOrderedId({ msecs: clock, seq: scope.nextInSequence() }),
    businessId: business.id,
    userId: user.id,
    ...subject,
  };
  const activity = { ...shared, userName: user.name, detail, at };
  await insertOne(sql, {
    ...shared,
    customerId: customerId ?? null,
    recipient: recipient ?? null,
    stamp: clock,
    doc: JSON.stringify(activity),
  });
  return activity;
}

export function activitiesQuery(
  scope: ReadScope,
  query: Partial<ActivityQuery>
): SelectQueryBuilder<Tables, 'activities', { doc: string }> {
  const aboutEntity = (id: string) => eb('id', 'in', eb.selectFrom('activities').select('id').where('entityId', '=', id));
  const conditions = [activityInScope(scope), ...given(query.entityId, aboutEntity), ...given(query.userId, id => eb('userId', '=', id))];
  return scope.sql.selectFrom('activities').select('doc').where(eb.and(conditions));
}

/** Newest first. */
export async function activitiesOfCustomer(scope: ReadScope, customerId: string): Promise<Activity[]> {
  const rows = await scope.sql
    .selectFrom('activities')
    .select('doc')
    .where(ofVisibleCustomer(scope, customerId))
    .orderBy('id', 'desc')
    .execute();
  return rows.map(row => JSON.parse(row.doc));
}

const MOST_NOTICES = 200;

/** What others did between two stamps that the caller should be told of, oldest first. A replaced next step that has come back is left out. */
export async function noticesFor(scope: ReadScope, since: number, upTo: number): Promise<Activity[]> {
  const { sql, user } = scope;
  const isBack = eb.exists(
    eb.selectFrom('followUps').select('id').whereRef('followUps.id', '=', 'activities.entityId').where('withdrawn', '=', 0)
  );
  const rows = await sql
    .selectFrom('activities')
    .select('doc')
    .where('recipient', 'is not', null)
    .where('recipient', 'in', isOwner(user) ? [user.id, OWNERS] : [user.id])
    .where(eb.and([activityInScope(scope), eb('stamp', '>', since), eb('stamp', '<=', upTo), eb('userId', '!=', user.id), eb.not(isBack)]))
    .orderBy('stamp', 'desc')
    .limit(MOST_NOTICES)
    .execute();
  return rows.reverse().map(row => JSON.parse(row.doc));
}
