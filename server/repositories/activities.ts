import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import { isOwner } from '../../domain/access';
import type { Activity } from '../../domain/activity';
import type { ActivityQuery } from '../../domain/requests/listQueries';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Condition, Tables } from '../database/tables';
import type { Ordering, Scan } from './paging';
import { given } from './recordFilters';
import { activityInScope, ofBusiness, ofVisibleCustomer, type ReadScope, type WriteScope } from './scope';

export type ActivityEntry = Pick<Activity, 'entity' | 'entityId' | 'action' | 'detail'> & { customerId?: string; recipient?: string };

/** The `recipient` of what every owner is told of. Any other is a user's id. */
export const OWNERS = 'owners';

const eb = expressionBuilder<Tables, 'activities'>();

/** Ids sort by stamp, then by order within a write. */
export const NEWEST_FIRST: Ordering = { column: 'id', descending: true };

const COLUMNS = ['id', 'businessId', 'userId', 'entity', 'entityId', 'action', 'doc'] as const;
type ActivityRow = Pick<Tables['activities'], (typeof COLUMNS)[number]>;

/** `doc` need hold only what the columns do not, since this is the table with the most rows. */
export const activityOf = ({ id, businessId, userId, entity, entityId, action, doc }: ActivityRow): Activity => ({
  id,
  businessId,
  userId,
  entity,
  entityId,
  action,
  ...JSON.parse(doc),
});

const insertOne = precompiledQuery((sql, row: Tables['activities']) => sql.insertInto('activities').values(row));

export async function logActivity(scope: WriteScope, { customerId, recipient, detail, ...subject }: ActivityEntry): Promise<Activity> {
  const { sql, user, business, latestStamp, at } = scope;
  const shared = {
    id: timeOrderedId({ msecs: latestStamp, seq: scope.nextInSequence() }),
    businessId: business.id,
    userId: user.id,
    ...subject,
  };
  const rest = { userName: user.name, detail, at };
  await insertOne(sql, {
    ...shared,
    customerId: customerId ?? null,
    recipient: recipient ?? null,
    stamp: latestStamp,
    doc: JSON.stringify(rest),
  });
  return { ...shared, ...rest };
}

/** An id begins with its stamp, so this narrows the index to what `updatedSince` asks for. */
const madeSince = ({ updatedSince }: Partial<ActivityQuery>): Condition[] =>
  given(updatedSince, since => eb('id', '>=', timeOrderedId({ msecs: Math.max(0, Date.parse(since)) }).slice(0, 13)));

export const activitiesScanned = (scope: ReadScope, query: Partial<ActivityQuery>): Scan | undefined =>
  query.entityId ? undefined : ofBusiness(scope, 'activities').where(eb.and(madeSince(query)));

export function activitiesQuery(scope: ReadScope, query: Partial<ActivityQuery>): SelectQueryBuilder<Tables, 'activities', ActivityRow> {
  const aboutEntity = (id: string) => eb('id', 'in', eb.selectFrom('activities').select('id').where('entityId', '=', id));
  const conditions = [
    activityInScope(scope),
    ...madeSince(query),
    ...given(query.entityId, aboutEntity),
    ...given(query.userId, id => eb('userId', '=', id)),
  ];
  return scope.sql.selectFrom('activities').select(COLUMNS).where(eb.and(conditions));
}

/** Newest first. */
export async function activitiesOfCustomer(scope: ReadScope, customerId: string): Promise<Activity[]> {
  const rows = await scope.sql
    .selectFrom('activities')
    .select(COLUMNS)
    .where(ofVisibleCustomer(scope, customerId))
    .orderBy('id', 'desc')
    .execute();
  return rows.map(activityOf);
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
    .select(COLUMNS)
    .where('recipient', 'is not', null)
    .where('recipient', 'in', isOwner(user) ? [user.id, OWNERS] : [user.id])
    .where(eb.and([activityInScope(scope), eb('stamp', '>', since), eb('stamp', '<=', upTo), eb('userId', '!=', user.id), eb.not(isBack)]))
    .orderBy('stamp', 'desc')
    .limit(MOST_NOTICES)
    .execute();
  return rows.reverse().map(activityOf);
}
