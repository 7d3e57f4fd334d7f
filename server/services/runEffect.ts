// Runs a write's effect from domain/effects on the database, and stores what it did.
import { actionOf, ENTITY_OF_KIND } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import type { EffectContext } from '../../domain/effects/EffectContext';
import { StagedChanges, type StagedChange } from '../../domain/effects/StagedChanges';
import { quotationNumber } from '../../domain/quotationStatus';
import type { AnyRecord } from '../../domain/RecordEditor';
import type { Customer, FollowUp, Quotation } from '../../domain/records';
import { conflictError } from '../../domain/Refusal';
import { refusals } from '../../locales/en/refusals';
import { dayIn, instantOf } from '../calendar';
import { logActivity } from '../repositories/activities';
import { saveBusiness } from '../repositories/businesses';
import {
  deleteRecord,
  insertRecord,
  moveCustomerRecords,
  refreshHasNextStep,
  replaceRecord,
  setQuotedProducts,
} from '../repositories/records';
import type { WriteScope } from '../repositories/scope';
import { DatabaseSource, NotLoaded } from './DatabaseSource';
import { asOfToday } from './expiry';

/** Each version of a record has its own `updatedAt`, even if the clock stands still or is set back. */
const versionAfter = (at: string, { updatedAt }: AnyRecord): string => (at > updatedAt ? at : instantOf(Date.parse(updatedAt) + 1));

interface Outcome<Result> {
  result: Result;
  context: EffectContext;
  numbersTaken: number;
}

function attempt<Result>(scope: WriteScope, source: DatabaseSource, effect: (context: EffectContext) => Result): Outcome<Result> {
  const { business, user, userId, at, newId } = scope;
  let numbersTaken = 0;
  const context: EffectContext = {
    business,
    user,
    userId,
    at,
    newId,
    now: instantOf(scope.now),
    dayOf: instant => dayIn(business.timeZone, Date.parse(instant)),
    takeQuotationNumber: () => quotationNumber(business.quotePrefix, business.nextQuoteNo + numbersTaken++),
    source,
    records: new StagedChanges(source, before => versionAfter(at, before)),
    events: [],
    remarks: new Set(),
  };
  const result = effect(context);
  return { result, context, numbersTaken };
}

async function storeChange(scope: WriteScope, { records }: EffectContext, { kind, id, before, after }: StagedChange): Promise<void> {
  if (!after) return deleteRecord(scope, kind, before as AnyRecord);
  if (!before) {
    const holder = 'customerId' in after ? records.require('customers', after.customerId) : undefined;
    if (!(await insertRecord(scope, kind, after, holder?.assignedUserId))) throw conflictError('duplicate_id', refusals.idTaken);
  } else {
    const { assignedUserId } = after as Customer;
    if (kind === 'customers' && assignedUserId !== (before as Customer).assignedUserId)
      await moveCustomerRecords(scope, id, assignedUserId);
    await replaceRecord(scope, kind, before, after);
  }
  if ('lines' in after && after.lines !== (before as Quotation | undefined)?.lines) await setQuotedProducts(scope, after);
}

/** The customers who gained or lost a pending follow-up. One that gives way to its successor changes nothing. */
function withChangedPending(changes: StagedChange[]): string[] {
  const gained = new Map<string, number>();
  for (const { before, after } of changes.filter(({ kind }) => kind === 'followUps') as { before?: FollowUp; after: FollowUp }[]) {
    const gain = Number(after.status === 'pending') - Number(before?.status === 'pending');
    gained.set(after.customerId, (gained.get(after.customerId) ?? 0) + gain);
  }
  return [...gained].flatMap(([customerId, gain]) => (gain ? customerId : []));
}

async function store(scope: WriteScope, { context, numbersTaken }: Outcome<unknown>): Promise<void> {
  const { changes } = context.records;
  for (const change of changes) await storeChange(scope, context, change);
  for (const customerId of withChangedPending(changes)) await refreshHasNextStep(scope, customerId);
  if (numbersTaken) await saveBusiness(scope, { ...scope.business, nextQuoteNo: scope.business.nextQuoteNo + numbersTaken });
  for (const { kind, id, customerId, detail, recipientId } of context.events) {
    const subject = { entity: ENTITY_OF_KIND[kind], entityId: id, customerId };
    await logActivity(scope, { ...subject, action: actionOf(detail.event), detail, recipient: recipientId });
  }
}

async function runAndStore<Result>(scope: WriteScope, effect: (context: EffectContext) => Result): Promise<Outcome<Result>> {
  const source = new DatabaseSource(scope);
  let outcome: Outcome<Result> | undefined;
  while (!outcome) {
    try {
      outcome = attempt(scope, source, effect);
    } catch (thrown) {
      if (!(thrown instanceof NotLoaded)) throw thrown;
      await thrown.load();
    }
  }
  await store(scope, outcome);
  return outcome;
}

export const runEffect = async <Result>(scope: WriteScope, effect: (context: EffectContext) => Result): Promise<Result> =>
  (await runAndStore(scope, effect)).result;

/** The same, for an effect whose result is the request's answer. */
export async function answerEffect(
  scope: WriteScope,
  effect: (context: EffectContext) => WriteAnswer<AnyRecord>
): Promise<WriteAnswer<AnyRecord>> {
  const { result, context } = await runAndStore(scope, effect);
  const item = 'lines' in result.item ? asOfToday(scope, result.item) : result.item;
  return { ...result, item, ...(context.remarks.size > 0 && { remarks: [...context.remarks] }) };
}
