// Moves what was stored outside the records (each completion, withdrawn successors, a number's first version) into them,
// so that a device can work out a write's effect as the server does.
import { sql, type Kysely } from 'kysely';
import { completionsOf, withCompletions } from '../../../domain/followUps/transitions';
import { afterContact, hasUnrecordedOrder, needsNextStep, NEW_INQUIRY_SUMMARY, type ContactSummary } from '../../../domain/inquiry';
import { upgradedBusiness, upgradedRecord } from '../../../domain/olderRecords';
import type { Business, Completion, Customer, FollowUp, Quotation } from '../../../domain/records';
import { customerSearchText, quotationSearchText } from '../../../domain/search';
import { compareText } from '../../../domain/sortedRecords';

type Database = Kysely<unknown>;
type Contact = Pick<Completion, 'completedAt' | 'result'> & { followUpId: string; stamp: number; doc: string | null };

const CUSTOMERS_AT_ONCE = 200;

const SCHEMA_BEFORE = [
  'alter table customers add column "needsNextStep" integer not null default 0',
  `alter table quotations add column "searchText" KEY not null default ''`,
  `alter table quotations add column "firstCreatedBy" KEY not null default ''`,
  `alter table quotations add column "firstCreatedAt" KEY not null default ''`,
  'alter table activities add column recipient KEY',
  'create index activities_by_recipient on activities ("businessId", stamp) where recipient is not null',
  'create table "deletedProducts" (id KEY primary key, "businessId" KEY not null references businesses, doc text not null)',
];

const SCHEMA_AFTER = [
  'drop table contacts',
  'alter table quotations drop column "statusBefore"',
  'create index customers_by_next_step on customers ("businessId", "holderId") where "needsNextStep" = 1 and "hasNextStep" = 0',
  // Devices hold records without the new fields, and must fetch them again.
  `update "serverFacts" set value = value || '2' where name = 'epoch'`,
];

async function rowsOf<Row>(database: Database, query: ReturnType<typeof sql>): Promise<Row[]> {
  return (await query.execute(database)).rows as Row[];
}

async function upgradeQuotations(database: Database, customerId: string, business: Business): Promise<Quotation[]> {
  const query = sql`select doc, "firstSentAt", "statusBefore" from quotations where "customerId" = ${customerId} order by "createdAt"`;
  const byId = new Map<string, Quotation>();
  for (const { doc, ...columns } of await rowsOf<Pick<Quotation, 'firstSentAt' | 'statusBefore'> & { doc: string }>(database, query)) {
    const own = upgradedRecord('quotations', JSON.parse(doc), business);
    const { firstCreatedBy, firstCreatedAt } = byId.get(own.parentId ?? '') ?? own;
    const quotation = { ...own, ...columns, firstCreatedBy, firstCreatedAt };
    byId.set(quotation.id, quotation);
    await sql`update quotations set doc = ${JSON.stringify(quotation)}, "searchText" = ${quotationSearchText(quotation)},
      "firstCreatedBy" = ${firstCreatedBy}, "firstCreatedAt" = ${firstCreatedAt} where id = ${quotation.id}`.execute(database);
  }
  return [...byId.values()];
}

/** A completion's author and whole note are in the activity entry of the same write, and its successor was created in that write. */
function completionOf({ completedAt, result, stamp, doc }: Contact, followUp: FollowUp, all: FollowUp[]): Completion {
  const entry = doc ? JSON.parse(doc) : { userId: followUp.completedBy, detail: { note: followUp.outcome } };
  const receivedAt = new Date(stamp).toISOString();
  const nextId = all.find(({ previousId, createdAt }) => previousId === followUp.id && createdAt === receivedAt)?.id ?? null;
  const undoInfo = { requestedAt: completedAt, receivedAt, nextId, wasCancelled: false };
  return { result, outcome: entry.detail.note ?? null, lostReason: null, completedAt, completedBy: entry.userId, undoInfo };
}

async function upgradeFollowUps(database: Database, customerId: string, business: Business): Promise<FollowUp[]> {
  const rows = await rowsOf<{ doc: string; withdrawn: number }>(
    database,
    sql`select doc, withdrawn from "followUps" where "customerId" = ${customerId}`
  );
  const all = rows.map(({ doc, withdrawn }) => ({
    ...upgradedRecord('followUps', JSON.parse(doc), business),
    withdrawn: Boolean(withdrawn),
  }));
  const contacts = await rowsOf<Contact>(
    database,
    sql`select "followUpId", "completedAt", result, stamp,
      (select doc from activities where "entityId" = "followUpId" and activities.stamp = contacts.stamp order by id limit 1) as doc
      from contacts where "customerId" = ${customerId} order by stamp`
  );
  const followUps = all.map(followUp => {
    const completions = contacts
      .filter(({ followUpId }) => followUpId === followUp.id)
      .map(contact => completionOf(contact, followUp, all));
    return completions.length ? withCompletions(followUp, completions) : followUp;
  });
  for (const followUp of followUps)
    await sql`update "followUps" set doc = ${JSON.stringify(followUp)} where id = ${followUp.id}`.execute(database);
  return followUps;
}

async function upgradeCustomer(database: Database, stored: Customer, business: Business): Promise<void> {
  const quotations = await upgradeQuotations(database, stored.id, business);
  const contacts = (await upgradeFollowUps(database, stored.id, business)).flatMap(completionsOf);
  const { lastNote, lastNoteAt } = contacts
    .sort((a, b) => compareText(a.completedAt, b.completedAt))
    .reduce<ContactSummary>(afterContact, NEW_INQUIRY_SUMMARY);
  const lastUndecidedAt = quotations.findLast(({ status }) => status === 'draft' || status === 'sent')?.createdAt ?? null;
  const summed = { ...upgradedRecord('customers', stored, business), lastNote, lastNoteAt, lastUndecidedAt };
  const customer = { ...summed, hasUnrecordedOrder: hasUnrecordedOrder(summed, quotations) };
  await sql`update customers set doc = ${JSON.stringify(customer)}, "searchText" = ${customerSearchText(customer)},
    "needsNextStep" = ${Number(needsNextStep(customer))} where id = ${customer.id}`.execute(database);
}

export async function moveFactsIntoRecords(database: Database, types: { key: string }): Promise<void> {
  for (const statement of SCHEMA_BEFORE) await sql.raw(statement.replaceAll('KEY', types.key)).execute(database);
  const businesses = new Map<string, Business>();
  for (const { doc } of await rowsOf<{ doc: string }>(database, sql`select doc from businesses`)) {
    const business = upgradedBusiness(JSON.parse(doc));
    businesses.set(business.id, business);
    await sql`update businesses set doc = ${JSON.stringify(business)} where id = ${business.id}`.execute(database);
  }
  for (let after: string | undefined = ''; after !== undefined;) {
    const query = sql`select doc from customers where id > ${after} order by id limit ${CUSTOMERS_AT_ONCE}`;
    const customers: Customer[] = (await rowsOf<{ doc: string }>(database, query)).map(({ doc }) => JSON.parse(doc));
    for (const customer of customers) await upgradeCustomer(database, customer, businesses.get(customer.businessId) as Business);
    after = customers.at(-1)?.id;
  }
  for (const statement of SCHEMA_AFTER) await sql.raw(statement).execute(database);
}
