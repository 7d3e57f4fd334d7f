// The one path of every signed-in write: take the next stamp, check the caller again, and do the work once.
import { randomUUID } from 'node:crypto';
import { isOwner } from '../../domain/access';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { takeNextStamp } from '../repositories/businesses';
import type { WriteScope } from '../repositories/scope';
import type { Caller } from '../repositories/signIns';
import { lockUser } from '../repositories/users';
import type { Backend } from './backend';
import { identify, requireOwner, scopeOf } from './callers';
import { earlierAnswer, saveAnswer, type IdempotencyKey } from './repeatedWrites';

/** Resolves to the answer as JSON. `caller.latestStamp` is the write's stamp. */
export function writeToAccount(
  { store, now }: Backend,
  authorized: Caller,
  idempotency: IdempotencyKey | null,
  work: (sql: Sql, caller: Caller) => Promise<object>
): Promise<string> {
  async function lockAndRecheck(sql: Sql): Promise<Caller> {
    if (!authorized.business) {
      await lockUser(sql, authorized.user.id);
      const caller = await identify(sql, authorized.signInId);
      return { ...caller, latestStamp: caller.business ? (await takeNextStamp(sql, caller.business.id, now())).latestStamp : now() };
    }
    const { latestStamp, accountStamp } = await takeNextStamp(sql, authorized.business.id, now());
    if (accountStamp === authorized.accountStamp) return { ...authorized, latestStamp };
    // The business or its staff changed while this write waited.
    const caller = await identify(sql, authorized.signInId);
    if (isOwner(authorized.user)) requireOwner(caller.user);
    return caller;
  }

  return store.write(async sql => {
    const caller = await lockAndRecheck(sql);
    const earlier = await earlierAnswer(sql, caller, now(), idempotency);
    return earlier ?? saveAnswer(sql, now(), idempotency, await work(sql, caller));
  }, authorized.business?.id);
}

const BURST_MS = 1_000;

/** The date that a write's records get. It is the stamp, which keeps a burst of writes in order, unless a wrong clock has left that far ahead. */
export const timeOfWrite = (stamp: number, now: number): string => instantOf(stamp - now < BURST_MS ? stamp : now);

export function writeScopeFor(sql: Sql, caller: Caller, now: number): WriteScope {
  const { user, latestStamp } = caller;
  let sequence = 0;
  const context = { userId: user.id, at: timeOfWrite(latestStamp, now), newId: randomUUID, nextInSequence: () => sequence++ };
  return { ...scopeOf(sql, caller, now), ...context };
}

/** Resolves to the answer as JSON. */
export function writeAs(
  backend: Backend,
  authorized: Caller,
  idempotency: IdempotencyKey | null,
  work: (scope: WriteScope) => Promise<object>
): Promise<string> {
  return writeToAccount(backend, authorized, idempotency, (sql, caller) => work(writeScopeFor(sql, caller, backend.now())));
}
