import { randomUUID } from 'node:crypto';
import type { WriteAnswer } from '../../domain/answers';
import { patched, written } from '../../domain/effects/lateWrites';
import { withFields } from '../../domain/recordChanges';
import type { Business } from '../../domain/records';
import { conflictError } from '../../domain/Refusal';
import { BUSINESS_DEFAULTS, type BusinessCreate, type BusinessPatch } from '../../domain/requests/businessRequests';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { problems } from '../../locales/en/validation';
import { checkTimeZone, instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { insertBusiness, saveBusiness } from '../repositories/businesses';
import { setImageUses } from '../repositories/images';
import { hasSharedQuotation } from '../repositories/recordLists';
import type { ReadScope, WriteScope } from '../repositories/scope';
import type { Caller } from '../repositories/signIns';
import { saveUser } from '../repositories/users';
import { changedFields, logBusinessEvent } from './accountEvents';
import { checkImage } from './photos';
import { checkNumberIsUnused } from './quotationNumbers';
import { writeScopeFor } from './writes';

async function checkProfile(scope: Pick<ReadScope, 'sql' | 'user'>, business: Business): Promise<void> {
  checkTimeZone(business.timeZone);
  if (business.closesAt <= business.opensAt) throw new RuleError('closesAt', problems.closesBeforeOpening);
  await checkImage(scope, business.logoUrl);
}

export async function setUpBusiness(sql: Sql, caller: Caller, request: BusinessCreate): Promise<WriteAnswer<Business>> {
  if (caller.business) throw conflictError('wrong_status', refusals.alreadySetUp);
  const { user, latestStamp } = caller;
  const at = instantOf(latestStamp);
  const defaults = { id: randomUUID(), ...BUSINESS_DEFAULTS };
  const business: Business = { ...defaults, ...request, nextQuoteNo: 1, createdAt: at, updatedAt: at };
  await checkProfile({ sql, user }, business);
  if (!(await insertBusiness(sql, business, latestStamp))) throw conflictError('duplicate_id', refusals.idTaken);
  await saveUser(sql, { ...user, businessId: business.id, updatedAt: at }, latestStamp);
  await setImageUses(sql, business.id, JSON.stringify(business));
  await logBusinessEvent(writeScopeFor(sql, { ...caller, business }, latestStamp), { event: 'created' });
  return written(business);
}

export async function editBusiness(scope: WriteScope, patch: BusinessPatch): Promise<WriteAnswer<Business>> {
  const before = scope.business;
  const business = { ...withFields(before, patch), updatedAt: scope.at };
  if (business.nextQuoteNo !== before.nextQuoteNo) await checkNumberIsUnused(scope, business.nextQuoteNo);
  if (business.currency !== before.currency && (await hasSharedQuotation(scope))) throw new RuleError('currency', refusals.currencyFixed);
  await checkProfile(scope, business);
  await saveBusiness(scope, business);
  await setImageUses(scope.sql, business.id, JSON.stringify(business));
  const changes = changedFields(before, business);
  if (changes.length) await logBusinessEvent(scope, { event: 'edited', changes });
  return patched(business, before, patch);
}
