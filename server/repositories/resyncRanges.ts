// Ranges of a business's stamps from which a device cannot catch up, and must sync afresh. Both ends are outside the range.
import type { Sql, Tables } from '../database/tables';
import type { ReadScope } from './scope';

export async function addResyncRange(sql: Sql, range: Tables['resyncRanges']): Promise<void> {
  const { businessId, after, before } = range;
  await sql
    .deleteFrom('resyncRanges')
    .where('businessId', '=', businessId)
    .where('before', '<=', before)
    .where('after', '>=', after)
    .execute();
  await sql
    .insertInto('resyncRanges')
    .values(range)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** A stamp ahead of the business's clock is stale too: it comes from writes that the database has lost. */
export async function needsResync({ sql, business, latestStamp }: ReadScope, stamp: number): Promise<boolean> {
  if (stamp >= latestStamp) return stamp > latestStamp;
  const ranges = sql.selectFrom('resyncRanges').select('before').where('businessId', '=', business.id);
  return Boolean(await ranges.where('before', '>', stamp).where('after', '<', stamp).limit(1).executeTakeFirst());
}
