import { randomUUID } from 'node:crypto';
import type { WriteAnswer } from '../../domain/answers';
import { withFields } from '../../domain/recordChanges';
import type { Business } from '../../domain/records';
import { DEFAULT_HOURS, type BusinessCreate, type BusinessPatch } from '../../domain/requests/businessRequests';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { problems } from '../../locales/en/validation';
import { clash } from '../ApiError';
import { checkTimeZone, instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { logActivity } from '../repositories/activities';
import { insertBusiness, saveBusiness } from '../repositories/businesses';
import type { Viewing, Writing } from '../repositories/scope';
import type { Caller } from '../repositories/signIns';
import { saveUser } from '../repositories/users';
import { checkImage } from './photos';
import { actionOf, patched, written } from './recordSteps';
import { writingFor } from './writes';

async function checkProfile(viewing: Pick<Viewing, 'sql' | 'user'>, business: Business): Promise<void> {
  checkTimeZone(business.timeZone);
  if (business.closesAt <= business.opensAt) throw new RuleError('closesAt', problems.closesBeforeOpening);
  await checkImage(viewing, business.logoUrl);
}

async function logBusinessEvent(writing: Writing, event: 'created' | 'edited'): Promise<void> {
  const { id, name } = writing.business;
  await logActivity(writing, { entity: 'business', entityId: id, action: actionOf(event), detail: { event, label: name } });
}

export async function setUpBusiness(sql: Sql, caller: Caller, request: BusinessCreate): Promise<WriteAnswer<Business>> {
  if (caller.business) throw clash('wrong_status', refusals.alreadySetUp);
  const { user, clock } = caller;
  const at = instantOf(clock);
  const defaults = { id: randomUUID(), logoUrl: null, terms: '', phone: null, address: null, ...DEFAULT_HOURS };
  const business: Business = { ...defaults, ...request, nextQuoteNo: 1, createdAt: at, updatedAt: at };
  await checkProfile({ sql, user }, business);
  if (!(await insertBusiness(sql, business, clock))) throw clash('duplicate_id', refusals.idTaken);
  await saveUser(sql, { ...user, businessId: business.id, updatedAt: at });
  await logBusinessEvent(writingFor(sql, { ...caller, business }, clock), 'created');
  return written(business);
}

export async function editBusiness(writing: Writing, patch: BusinessPatch): Promise<WriteAnswer<Business>> {
  const before = writing.business;
  const business = { ...withFields(before, patch), updatedAt: writing.at };
  if (business.nextQuoteNo < before.nextQuoteNo) throw new RuleError('nextQuoteNo', refusals.numberLowered(before.nextQuoteNo));
  await checkProfile(writing, business);
  await saveBusiness(writing, business);
  await logBusinessEvent(writing, 'edited');
  return patched(business, before, patch);
}
