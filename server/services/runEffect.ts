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
import { setImageUses } from '../repositories/images';
import { deleteRecord, insertRecord, refreshHasNextStep, replaceRecord, setQuotedProducts } from '../repositories/records';
import { noteCustomerRemovals } from '../repositories/removals';
import type { WriteScope } from '../repositories/scope';
import { DatabaseSource, NotLoaded } from './DatabaseSource';
import { asOfToday } from './expiry';
import { advanceQuotationNumber } from './quotationNumbers';

/** Each version of a record has its own `updatedAt`, even if the clock stands still or is set back. */
const versionAfter = (at: string, { updatedAt }: AnyRecord): string => (at > updatedAt ? at : instantOf(Date.parse(updatedAt) + 1));

interface EffectRun<Result> {
  result: Result;
  context: EffectContext;
  isNumberTaken: boolean;
}

function runOnce<Result>(scope: WriteScope, source: DatabaseSource, effect: (context: EffectContext) => Result): EffectRun<Result> {
  const { business, user, userId, at, newId } = scope;
  let isNumberTaken = false;
  const context: EffectContext = {
    business,
    user,
    userId,
    at,
    newId,
    now: instantOf(scope.now),
    dayOf: instant => dayIn(business.timeZone, Date.parse(instant)),
    takeQuotationNumber: () => {
      if (isNumberTaken) throw new Error('An effect takes at most one quotation number');
      isNumberTaken = true;
      return quotationNumber(business.quotePrefix, business.nextQuoteNo);
    },
    source,
    records: new StagedChanges(source, before => versionAfter(at, before)),
    events: [],
    remarks: new Set(),
  };
  const result = effect(context);
  return { result, context, isNumberTaken };
}

async function storeChange(scope: WriteScope, { kind, id, before, after }: StagedChange): Promise<void> {
  if (!after) await deleteRecord(scope, kind, before as AnyRecord);
  else if (before) await replaceRecord(scope, kind, before, after);
  else if (!(await insertRecord(scope, kind, after))) throw conflictError('duplicate_id', refusals.idTaken);
  if (after && 'lines' in after && after.lines !== (before as Quotation | undefined)?.lines) await setQuotedProducts(scope, after);
  if (kind === 'products' || kind === 'quotations') await setImageUses(scope.sql, id, after ? JSON.stringify(after) : '');
}

function reassignedCustomerIds(changes: StagedChange[]): string[] {
  const customers = changes.filter(({ kind }) => kind === 'customers') as { before?: Customer; after?: Customer }[];
  return customers.flatMap(({ before, after }) => (before && after && before.assignedUserId !== after.assignedUserId ? after.id : []));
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

async function storeRuns(scope: WriteScope, runs: EffectRun<unknown>[]): Promise<void> {
  const reassigned = reassignedCustomerIds(runs.flatMap(({ context }) => context.records.changes));
  if (reassigned.length) await noteCustomerRemovals(scope, reassigned);
  for (const { context, isNumberTaken } of runs) {
    const { changes } = context.records;
    for (const change of changes) await storeChange(scope, change);
    for (const customerId of withChangedPending(changes)) await refreshHasNextStep(scope, customerId);
    if (isNumberTaken) await advanceQuotationNumber(scope);
    for (const { kind, id, customerId, detail, recipientId } of context.events) {
      const subject = { entity: ENTITY_OF_KIND[kind], entityId: id, customerId };
      await logActivity(scope, { ...subject, action: actionOf(detail.event), detail, recipient: recipientId });
    }
  }
}

async function runUntilLoaded<Result>(
  scope: WriteScope,
  source: DatabaseSource,
  effect: (context: EffectContext) => Result
): Promise<EffectRun<Result>> {
  for (;;) {
    try {
      return runOnce(scope, source, effect);
    } catch (thrown) {
      if (!(thrown instanceof NotLoaded)) throw thrown;
      await thrown.load();
    }
  }
}

async function runAndStore<Result>(scope: WriteScope, effect: (context: EffectContext) => Result): Promise<EffectRun<Result>> {
  const run = await runUntilLoaded(scope, new DatabaseSource(scope), effect);
  await storeRuns(scope, [run]);
  return run;
}

const CUSTOMERS_AT_ONCE = 500;

/** Reads and stores in batches. The effect must keep to its own customer, and sees only their pending follow-ups. */
export async function runEffectOnCustomers(
  scope: WriteScope,
  ids: string[],
  effect: (context: EffectContext, customer: Customer) => unknown
): Promise<void> {
  for (let from = 0; from < ids.length; from += CUSTOMERS_AT_ONCE) {
    const source = new DatabaseSource(scope);
    const runs = [];
    for (const customer of await source.loadCustomers(ids.slice(from, from + CUSTOMERS_AT_ONCE))) {
      runs.push(await runUntilLoaded(scope, source, context => effect(context, customer)));
    }
    await storeRuns(scope, runs);
  }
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
  // By these a device tells the changes that its own write made from a colleague's.
  const versions = context.records.changes.flatMap(({ id, before, after }) =>
    before && after && before.updatedAt !== after.updatedAt ? { id, from: before.updatedAt, to: after.updatedAt } : []
  );
  return { ...result, item, ...(context.remarks.size > 0 && { remarks: [...context.remarks] }), ...(versions.length > 0 && { versions }) };
}
