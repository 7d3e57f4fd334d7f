import type { SyncAnswer } from '../../domain/answers';
import { ACCEPTED_KEPT_DAYS, addDaysTo, EXPIRED_KEPT_DAYS } from '../../domain/quotationStatus';
import type { RecordKind } from '../../domain/records';
import type { PageQuery } from '../../domain/requests/listQueries';
import { businessDay, DAY_MS, instantOf } from '../calendar';
import { noticesFor } from '../repositories/activities';
import type { ReadScope } from '../repositories/scope';
import { readServerState } from '../repositories/serverState';
import type { Caller } from '../repositories/signIns';
import { needsResync } from '../repositories/resyncRanges';
import { changeSources, countSource, firstSyncSources, type SyncSource } from '../repositories/syncSources';
import { staffOf } from '../repositories/users';
import { answerWithLists } from './lists';
import { readSources } from './syncPages';

const RECENTLY_DONE_MS = 2 * DAY_MS;

function sourcesFor(scope: ReadScope, since: number | null): SyncSource[] {
  const limits = {
    doneSince: instantOf(scope.now - RECENTLY_DONE_MS),
    validSince: addDaysTo(businessDay(scope), -EXPIRED_KEPT_DAYS),
    acceptedSince: instantOf(scope.now - ACCEPTED_KEPT_DAYS * DAY_MS),
  };
  return since === null ? firstSyncSources(scope, limits) : changeSources(scope, limits, since);
}

async function countAll(sources: SyncSource[]): Promise<number> {
  let total = 0;
  for (const source of sources) total += await countSource(source);
  return total;
}

/** A device syncs afresh when this differs from the one that it holds. */
async function epochFor(scope: ReadScope, caller: Caller, since: number | null): Promise<string> {
  // A new role is a new scope, which only a fresh sync can bring.
  const epoch = `${await readServerState(scope.sql, 'epoch')}.${caller.roleChanges}`;
  return since !== null && (await needsResync(scope, since)) ? `${epoch}.stale` : epoch;
}

/** A SyncAnswer, as JSON. */
export async function syncPage(scope: ReadScope, caller: Caller, { updatedSince, cursor, limit }: PageQuery): Promise<string> {
  const since = updatedSince === undefined ? null : Date.parse(updatedSince);
  const sources = since !== null && since >= scope.latestStamp && !cursor ? [] : sourcesFor(scope, since);
  const { docs, removed, nextCursor, latestStamp } = await readSources(scope, sources, { cursor, limit });

  const hasAccount = !cursor && (since === null || caller.accountStamp > since);
  const rest: Omit<SyncAnswer, RecordKind> = {
    epoch: await epochFor(scope, caller, since),
    account: hasAccount ? { me: scope.user, business: scope.business, staff: await staffOf(scope) } : null,
    removed,
    notices: !cursor && since !== null && since < latestStamp ? await noticesFor(scope, since, latestStamp) : [],
    total: !cursor && (since === null || nextCursor) ? await countAll(sources) : null,
    nextCursor,
    syncedAt: instantOf(latestStamp),
  };
  return answerWithLists(docs, rest);
}
