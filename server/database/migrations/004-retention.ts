// Adds the tables that housekeeping needs, and clears out what earlier releases kept of deleted records.
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Business } from '../../../domain/records';
import { withoutTypedText } from '../../repositories/deletedText';
import { imageIdsIn } from '../../repositories/images';
import type { Dialect } from '../Dialect';

type Database = Kysely<unknown>;

const ROWS_AT_ONCE = 500;

const schemaFor = (now: string): string[] => [
  'alter table users add column "signInsEnded" integer not null default 0',
  'alter table links add column "acceptKeyHash" KEY',
  `alter table receipts add column "createdAt" KEY not null default '${now}'`,
  `alter table images add column "createdAt" KEY not null default '${now}'`,
  'create index receipts_by_customer on receipts ("customerId")',
  'create index receipts_by_age on receipts ("createdAt")',
  'create index projects_by_created on projects ("businessId", "createdAt", id, "customerId")',
  'drop index quotations_by_created',
  'create index quotations_by_created on quotations ("businessId", "createdAt", id, "customerId", "firstCreatedBy", "searchText")',
  'create table "usedKeys" ("keyHash" KEY primary key, "requestHash" KEY not null, "recordId" KEY) KEYED',
  'create table "imageUses" ("recordId" KEY, "imageId" KEY, primary key ("recordId", "imageId")) KEYED',
  'create index "imageUses_by_image" on "imageUses" ("imageId")',
  'create table "usedQuotationNumbers" ("businessId" KEY references businesses, first bigint, last bigint not null, primary key ("businessId", first))',
  'create table "resyncRanges" ("businessId" KEY references businesses, after bigint not null, before bigint, primary key ("businessId", before))',
];

const isDeleted = (table: string, column: string): string => `not exists (select 1 from ${table} where ${table}.id = ${column})`;

const LINK_REPAIRS = [
  `update links set status = 'revoked' where status = 'pending' and "userId" in (select id from users where active = 0)`,
  `update links set status = 'revoked' where status = 'pending' and "userId" is null and (
    exists (select 1 from users where users."businessId" = links."businessId" and users.email = links.email) or
    exists (select 1 from links newer where newer."businessId" = links."businessId" and newer.email = links.email
      and newer.status = 'pending' and newer."userId" is null and newer."createdAt" > links."createdAt"))`,
];

async function* rowsOf(database: Database, table: string, condition: RawBuilder<unknown>): AsyncGenerator<{ id: string; doc: string }> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const query: RawBuilder<{ id: string; doc: string }> = sql`select id, doc from ${sql.table(table)}
      where id > ${after} and ${condition} order by id limit ${ROWS_AT_ONCE}`;
    const { rows } = await query.execute(database);
    yield* rows;
    after = rows.at(-1)?.id;
  }
}

async function noteImageUses(database: Database): Promise<void> {
  for (const table of ['businesses', 'products', 'quotations']) {
    for await (const { id, doc } of rowsOf(database, table, sql`doc like '%/images/%'`)) {
      for (const imageId of imageIdsIn(doc)) await sql`insert into "imageUses" values (${id}, ${imageId})`.execute(database);
    }
  }
}

/** A former prefix may end in digits too, so the number is the longest run of last digits that had been reached. */
function sequenceOf(number: string, { quotePrefix, nextQuoteNo }: Business): number {
  let digits = /\d*$/.exec(number.startsWith(quotePrefix) ? number.slice(quotePrefix.length) : number)?.[0] ?? '';
  while (Number(digits) >= nextQuoteNo) digits = digits.slice(1);
  return Number(digits);
}

/** The log has the numbers of deleted drafts too. */
async function noteUsedNumbers(database: Database): Promise<void> {
  const businesses = new Map<string, { business: Business; given: Set<number> }>();
  for await (const { id, doc } of rowsOf(database, 'businesses', sql`1 = 1`))
    businesses.set(id, { business: JSON.parse(doc), given: new Set() });
  for await (const { doc } of rowsOf(database, 'activities', sql`entity = 'quotation'`)) {
    const { businessId, detail } = JSON.parse(doc);
    const numbering = businesses.get(businessId);
    if (detail.label) numbering?.given.add(sequenceOf(detail.label, numbering.business));
  }
  for (const [id, { given }] of businesses) {
    for (const first of given) {
      if (given.has(first - 1)) continue;
      let last = first;
      while (given.has(last + 1)) last++;
      await sql`insert into "usedQuotationNumbers" values (${id}, ${first}, ${last})`.execute(database);
    }
  }
}

async function eraseDeletedRecords(database: Database): Promise<void> {
  const ofDeletedCustomer = (table: string): string => `("customerId" is not null and ${isDeleted('customers', `${table}."customerId"`)})`;
  for await (const { id, doc } of rowsOf(database, 'activities', sql.raw(ofDeletedCustomer('activities')))) {
    await sql`update activities set doc = ${withoutTypedText(doc)} where id = ${id}`.execute(database);
  }
  // The answers are dropped by the housekeeping that follows the start.
  const withDeletions = `select "customerId" from activities where action = 'delete'`;
  await sql.raw(`update receipts set "createdAt" = '' where "customerId" in (${withDeletions})`).execute(database);
}

export async function addRetention(database: Database, { key, keyedTable }: Dialect): Promise<void> {
  for (const statement of [...schemaFor(new Date().toISOString()), ...LINK_REPAIRS]) {
    await sql.raw(statement.replace('KEYED', keyedTable).replaceAll('KEY', key)).execute(database);
  }
  await noteImageUses(database);
  await noteUsedNumbers(database);
  await eraseDeletedRecords(database);
}
