import { isOwner } from '../../domain/access';
import type { Business, User } from '../../domain/records';
import { refusals } from '../../locales/en/refusals';
import { ApiError, conflictError, forbidden, unauthenticated } from '../ApiError';
import type { Sql } from '../database/tables';
import type { ReadScope } from '../repositories/scope';
import { findCaller, type Caller } from '../repositories/signIns';
import type { Backend } from './backend';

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
  const caller = await findCaller(sql, signInId);
  if (!caller) throw unauthenticated();
  requireActive(caller.user);
  return caller;
}

export function readScopeFor({ store, now }: Backend, caller: Caller): ReadScope {
  return { sql: store.sql, user: caller.user, business: requireBusiness(caller), clock: caller.clock, now: now() };
}
