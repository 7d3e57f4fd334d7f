// The columns and indexes behind the dashboard and the reports, filled in for earlier work from the activity log.
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Activity } from '../../../domain/activity';
import { withMissNoted } from '../../../domain/followUps/transitions';
import type { Business, Customer, FollowUp } from '../../../domain/records';
import { dayIn } from '../../calendar';

type Database = Kysely<unknown>;
type Entry = Activity & { stamp: number };

/** What one business's log needs for turning names and handovers into user ids. */
interface Staff {
  timeZone: string;
  /** Former names too. */
  idByName: Map<string, string>;
  /** Whose work was handed over, by the stamp of that write. */
  giverByStamp: Map<number, string>;
}

interface CustomerHistory {
  customer: Customer;
  staff: Staff;
  /** Oldest first. */
  log: Entry[];
  /** Who the customer was taken from, by the stamp of that write. Only each person's last time is known. */
  formerHolderByStamp: Map<number, string>;
}

const CUSTOMERS_AT_ONCE = 200;

const COLUMNS = [
  `alter table customers add column "createdAt" KEY not null default ''`,
  `alter table customers add column "createdBy" KEY not null default ''`,
  'alter table projects add column "createdBy" KEY',
  'alter table quotations add column "rejectedAt" KEY',
  'alter table quotations add column "lostReason" KEY',
  'alter table "followUps" add column "missedAt" KEY',
  'alter table "followUps" add column "missedBy" KEY',
  'alter table "followUps" add column "moveCount" integer not null default 0',
  'alter table "followUps" add column "lostReason" KEY',
  'alter table "followUps" drop column "movedLate"',
];

const REPLACED_INDEXES = [
  'projects_by_status',
  'quotations_by_status',
  'quotations_by_accepted',
  'quotations_by_shared',
  'followUps_by_due',
];

// Trailing columns let each figure be counted from its index alone. Completing a follow-up writes to none of the new ones,
// unless it was missed or lost a sale.
const INDEXES: Record<string, [columns: string, condition?: string]> = {
  customers_by_added: ['businessId createdAt createdBy'],
  customers_by_archived: ['businessId archived id', 'archived = 1'],
  projects_by_status: ['businessId status customerId createdAt createdBy'],
  quotations_by_status: ['businessId status createdAt id customerId firstCreatedBy validUntil'],
  quotations_by_first_made: ['businessId status firstCreatedAt firstCreatedBy validUntil customerId totalMinor'],
  quotations_by_accepted: ['businessId acceptedAt id firstCreatedBy customerId totalMinor', '"acceptedAt" is not null'],
  quotations_by_shared: ['businessId firstSentAt firstCreatedBy status'],
  quotations_by_lost: ['businessId rejectedAt firstCreatedBy customerId lostReason', '"lostReason" is not null'],
  followUps_by_due: ['businessId status dueAt id assignedUserId customerId completedAt result logged withdrawn moveCount missedAt'],
  followUps_by_missed: ['businessId missedAt missedBy status completedAt result logged withdrawn moveCount', '"missedAt" is not null'],
  followUps_by_lost: ['businessId completedAt assignedUserId customerId lostReason', '"lostReason" is not null'],
};

async function rowsOf<Row>(database: Database, query: RawBuilder<unknown>): Promise<Row[]> {
  return (await query.execute(database)).rows as Row[];
}

async function entriesWhere(database: Database, condition: RawBuilder<unknown>): Promise<Entry[]> {
  const rows = await rowsOf<{ doc: string; stamp: number }>(
    database,
    sql`select doc, stamp from activities where ${condition} order by id`
  );
  return rows.map(({ doc, stamp }) => ({ ...JSON.parse(doc), stamp: Number(stamp) }));
}

async function staffOf(database: Database, { id, timeZone }: Business): Promise<Staff> {
  const users = await rowsOf<{ id: string; name: string }>(database, sql`select id, name from users where "businessId" = ${id}`);
  const entries = await entriesWhere(database, sql`"businessId" = ${id} and entity = 'user'`);
  const handovers = entries.filter(({ detail }) => detail.event !== 'sent_to_owner');
  return {
    timeZone,
    idByName: new Map([
      ...handovers.map(({ detail, entityId }) => [detail.label ?? '', entityId] as const),
      ...users.map(user => [user.name, user.id] as const),
    ]),
    giverByStamp: new Map(handovers.map(({ stamp, entityId }) => [stamp, entityId])),
  };
}

/** Someone who worked on this customer under that name comes first, since names can be changed or shared. */
const idOfName = ({ log, staff }: CustomerHistory, name = ''): string | undefined =>
  log.find(({ userName }) => userName === name)?.userId ?? staff.idByName.get(name);

/** A record's changes of hands on either side of a write. The log names only who received it. */
function reassignmentsAround(history: CustomerHistory, id: string, stamp: number): { receiverBefore?: string; next?: Entry } {
  const entries = history.log.filter(({ entityId, detail }) => entityId === id && detail.event === 'reassigned');
  const name = entries.findLast(entry => entry.stamp < stamp)?.detail.assigneeName;
  return { receiverBefore: name && idOfName(history, name), next: entries.find(entry => entry.stamp >= stamp) };
}

function holderBefore(history: CustomerHistory, stamp: number): string {
  const { customer, staff, formerHolderByStamp } = history;
  const { receiverBefore, next } = reassignmentsAround(history, customer.id, stamp);
  if (!next) return customer.assignedUserId;
  return formerHolderByStamp.get(next.stamp) ?? staff.giverByStamp.get(next.stamp) ?? receiverBefore ?? customer.createdBy;
}

function assigneeBefore(history: CustomerHistory, followUp: FollowUp, stamp: number): string {
  const { receiverBefore, next } = reassignmentsAround(history, followUp.id, stamp);
  if (!next) return followUp.assignedUserId;
  const giverId = history.staff.giverByStamp.get(next.stamp);
  if (giverId) return giverId;
  const holderId = holderBefore(history, next.stamp);
  const wentWithCustomer = reassignmentsAround(history, followUp.customerId, next.stamp).next?.stamp === next.stamp;
  if (wentWithCustomer) return holderId;
  if (receiverBefore) return receiverBefore;
  // A follow-up is either the customer's holder's or an owner's, and only an owner can pass it on by itself.
  if (idOfName(history, next.detail.assigneeName) !== holderId) return holderId;
  return followUp.createdBy === holderId ? next.userId : followUp.createdBy;
}

/** Replays the moves and handovers that happened while it was pending. */
function withMovesReplayed(history: CustomerHistory, stored: FollowUp): FollowUp {
  const dayOf = (instant: string): string => dayIn(history.staff.timeZone, Date.parse(instant));
  let { missed, moveCount } = stored;
  let isPending = false;
  let lastMovedFrom: string | undefined;
  for (const { detail, at, stamp } of history.log.filter(({ entityId }) => entityId === stored.id)) {
    const { event, dueAt = stored.dueAt, fromDueAt = dueAt } = detail;
    if (event === 'scheduled' || event === 'reopened') isPending = true;
    if (event === 'completed' || event === 'cancelled') isPending = false;
    if (!isPending || (event !== 'moved' && event !== 'reassigned')) continue;
    missed ??= withMissNoted({ ...stored, dueAt: fromDueAt, assignedUserId: assigneeBefore(history, stored, stamp) }, at).missed;
    if (event !== 'moved') continue;
    // An Undo was logged as a move straight back.
    if (dayOf(dueAt) > dayOf(fromDueAt)) moveCount += dueAt === lastMovedFrom ? 0 : 1;
    else if (dayOf(dueAt) < dayOf(fromDueAt) && dueAt === lastMovedFrom) moveCount--;
    lastMovedFrom = dueAt === lastMovedFrom ? undefined : fromDueAt;
  }
  return { ...stored, missed, moveCount };
}

async function updateRecord(database: Database, table: string, record: { id: string }, columns: Record<string, unknown>): Promise<void> {
  const values = Object.entries({ doc: JSON.stringify(record), ...columns }).map(([name, value]) => sql`${sql.ref(name)} = ${value}`);
  await sql`update ${sql.table(table)} set ${sql.join(values)} where id = ${record.id}`.execute(database);
}

async function fillCustomer(database: Database, customer: Customer, staff: Staff): Promise<void> {
  const { id: customerId, createdAt, createdBy } = customer;
  await updateRecord(database, 'customers', customer, { createdAt, createdBy });
  const log = await entriesWhere(database, sql`"customerId" = ${customerId}`);
  const entryOf = (id: string, event: string): Entry | undefined =>
    log.findLast(({ entityId, detail }) => entityId === id && detail.event === event);
  const recordsOf = async <Item extends { id: string }>(table: string): Promise<Item[]> =>
    (await rowsOf<{ doc: string }>(database, sql`select doc from ${sql.table(table)} where "customerId" = ${customerId}`)).map(({ doc }) =>
      JSON.parse(doc)
    );

  for (const project of await recordsOf('projects')) {
    const facts = { createdBy: entryOf(project.id, 'created')?.userId ?? null };
    await updateRecord(database, 'projects', { ...project, ...facts }, facts);
  }
  for (const quotation of await recordsOf('quotations')) {
    const facts = { rejectedAt: entryOf(quotation.id, 'rejected')?.at };
    if (facts.rejectedAt) await updateRecord(database, 'quotations', { ...quotation, ...facts }, facts);
  }

  const removals = await rowsOf<{ stamp: number; holderId: string }>(
    database,
    sql`select stamp, "holderId" from removals where id = ${customerId} and kind = 'customers'`
  );
  const history = { customer, staff, log, formerHolderByStamp: new Map(removals.map(({ stamp, holderId }) => [Number(stamp), holderId])) };
  for (const stored of await recordsOf<FollowUp>('followUps')) {
    const followUp = withMovesReplayed(history, stored);
    const { missed, moveCount } = followUp;
    const columns = { missedAt: missed?.dueAt ?? null, missedBy: missed?.userId ?? null, moveCount };
    if (missed || moveCount) await updateRecord(database, 'followUps', followUp, columns);
  }
}

export async function addFigureFacts(database: Database, types: { key: string }): Promise<void> {
  for (const name of REPLACED_INDEXES) await database.schema.dropIndex(name).execute();
  for (const statement of COLUMNS) await sql.raw(statement.replace('KEY', types.key)).execute(database);

  const staffByBusiness = new Map<string, Staff>();
  for (const { id, doc } of await rowsOf<{ id: string; doc: string }>(database, sql`select id, doc from businesses`))
    staffByBusiness.set(id, await staffOf(database, JSON.parse(doc)));
  for (let after: string | undefined = ''; after !== undefined;) {
    const query = sql`select doc from customers where id > ${after} order by id limit ${CUSTOMERS_AT_ONCE}`;
    const customers: Customer[] = (await rowsOf<{ doc: string }>(database, query)).map(({ doc }) => JSON.parse(doc));
    for (const customer of customers) await fillCustomer(database, customer, staffByBusiness.get(customer.businessId) as Staff);
    after = customers.at(-1)?.id;
  }

  for (const [name, [columns, condition]] of Object.entries(INDEXES)) {
    const index = database.schema
      .createIndex(name)
      .on(name.replace(/_by_.*/, ''))
      .columns(columns.split(' '));
    await (condition ? index.where(sql.raw<boolean>(condition)) : index).execute();
  }
}
