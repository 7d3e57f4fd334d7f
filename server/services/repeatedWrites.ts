// A write that comes again with the same Idempotency-Key changes nothing, however late it is.
import { maySeeCustomer } from '../../domain/access';
import { RECORD_KINDS, RECORD_PATHS, type RecordKind } from '../../domain/records';
import { conflictError, notFound } from '../../domain/Refusal';
import { refusals } from '../../locales/en/refusals';
import { ApiError } from '../ApiError';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { dropAnswers, findReceipt, findUsedKey, insertReceipt, requestHashOf } from '../repositories/receipts';
import type { Caller } from '../repositories/signIns';
import { scopeOf } from './callers';
import { readRecord } from './recordReads';
import { hashOf } from './tokens';

export interface IdempotencyKey {
  /** The user's id and their Idempotency-Key. */
  key: string;
  /** The method, route and id, so that the key cannot fetch another write's answer. */
  request: string;
}

interface Answer {
  item?: { id: string; customerId?: string; phoneE164?: string };
}

const kindOf = ({ request }: IdempotencyKey): RecordKind | undefined =>
  RECORD_KINDS.find(kind => request.includes(` ${RECORD_PATHS[kind]}`));

const keyReused = (): Error => conflictError('key_reused', refusals.keyReused);

/** Once the first answer has been dropped, a repeat gets its record as that stands now. */
async function currentAnswer(sql: Sql, caller: Caller, now: number, kind: RecordKind | undefined, id: string | null): Promise<string> {
  if (!kind || !id) throw new ApiError(404, { code: 'not_found', message: refusals.answerDropped });
  const { item } = await readRecord(scopeOf(sql, caller, now), kind, id);
  return JSON.stringify({ item, conflict: false, ...(kind === 'followUps' && { next: null, earlierSuccessor: null }) });
}

/** As JSON. Undefined if the key is new. */
export async function earlierAnswer(
  sql: Sql,
  caller: Caller,
  now: number,
  idempotency: IdempotencyKey | null
): Promise<string | undefined> {
  if (!idempotency) return undefined;
  const keyHash = hashOf(idempotency.key);
  const receipt = await findReceipt(sql, keyHash);
  if (receipt) {
    const { request, assignedUserId, answer } = receipt;
    if (request !== idempotency.request) throw keyReused();
    if (assignedUserId && !maySeeCustomer(caller.user, { assignedUserId })) throw notFound('customers');
    return answer;
  }
  const used = await findUsedKey(sql, keyHash);
  if (!used) return undefined;
  if (used.requestHash !== requestHashOf(idempotency.request)) throw keyReused();
  return currentAnswer(sql, caller, now, kindOf(idempotency), used.recordId);
}

/** Keeps the answer for a repeat, unless it holds the details of a customer or project that the write deleted. Resolves to it as JSON. */
export async function saveAnswer(sql: Sql, now: number, idempotency: IdempotencyKey | null, result: Answer): Promise<string> {
  const [answer, { item }] = [JSON.stringify(result), result];
  if (!idempotency) return answer;
  const receipt = { keyHash: hashOf(idempotency.key), request: idempotency.request, answer };
  const isDeleted = /^DELETE \/(customers|projects)\//.test(idempotency.request);
  const customerId = (item?.phoneE164 ? item.id : item?.customerId) ?? null;
  await (isDeleted ? dropAnswers(sql, [receipt]) : insertReceipt(sql, { ...receipt, customerId, createdAt: instantOf(now) }));
  return answer;
}
