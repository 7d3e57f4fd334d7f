import { isOwner } from '../../domain/access';
import type { Business, User } from '../../domain/records';
import { conflictError, forbidden } from '../../domain/Refusal';
import { refusals } from '../../locales/en/refusals';
import { ApiError, unauthenticated } from '../ApiError';
import type { Sql } from '../database/tables';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { findCaller, type Caller } from '../repositories/signIns';
import type { Backend } from './backend';
import { readUnsavedSignInId } from './unsavedSignIns';

export type { Caller, ReadScope, WriteScope };

export function requireActive(user: User): void {
  if (!user.active) throw new ApiError(403, { code: 'deactivated', message: refusals.deactivated });
}

export function requireOwner(user: User): void {
  if (!isOwner(user)) throw forbidden(refusals.ownerOnly);
}

export function requireBusiness({ business }: Caller): Business {
  if (!business) throw conflictError('no_business', refusals.noBusiness);
  return business;
}

export async function identify(sql: Sql, signInId: string): Promise<Caller> {
  const caller = await findCaller(sql, signInId, readUnsavedSignInId(signInId));
  if (!caller) throw unauthenticated();
  requireActive(caller.user);
  return caller;
}

export const scopeOf = (sql: Sql, caller: Caller, now: number): ReadScope => ({
  sql,
  user: caller.user,
  business: requireBusiness(caller),
  latestStamp: caller.latestStamp,
  now,
});

export const readScopeFor = ({ store, now }: Backend, caller: Caller): ReadScope => scopeOf(store.sql, caller, now());
