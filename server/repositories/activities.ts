import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import type { Activity } from '../../domain/activity';
import type { ActivityQuery } from '../../domain/requests/listQueries';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Tables } from '../database/tables';
import type { Ordering } from './paging';
import { given } from './recordFilters';
import { activityInScope, ofVisibleCustomer, type ReadScope, type WriteScope } from './scope';

export type ActivityEntry = Pick<Activity, 'entity' | 'entityId' | 'action' | 'detail'> & { customerId?: string };

const eb = expressionBuilder<Tables, 'activities'>();

/** Ids sort by the business's clock, then by order within a write. */
export const NEWEST_FIRST: Ordering = { column: 'id', descending: true };

const insertOne = precompiledQuery((sql, row: Tables['activities']) => sql.insertInto('activities').values(row));

export async function logActivity(scope: WriteScope, { customerId, detail, ...subject }: ActivityEntry): Promise<Activity> {
  const { sql, user, business, clock, at } = scope;
  const shared = {
    id: timeOrderedId({ msecs: clock, seq: scope.nextInSequence() }),
    businessId: business.id,
    userId: user.id,
    ...subject,
  };
  const activity = { ...shared, userName: user.name, detail, at };
  await insertOne(sql, { ...shared, customerId: customerId ?? null, stamp: clock, doc: JSON.stringify(activity) });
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

/** Newest first: all that happened to follow-ups, and quotations shared, decided or revised. */
export async function timelineEntries(scope: ReadScope, customerId: string): Promise<Activity[]> {
  const quotationStep = eb.and([eb('entity', '=', 'quotation'), eb('action', 'in', ['share', 'status'])]);
  const rows = await scope.sql
    .selectFrom('activities')
    .select('doc')
    .where(ofVisibleCustomer(scope, customerId))
    .where(eb.or([eb('entity', '=', 'follow_up'), quotationStep]))
    .orderBy('id', 'desc')
    .execute();
  return rows.map(row => JSON.parse(row.doc));
}
