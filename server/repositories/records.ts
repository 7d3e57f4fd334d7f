// Reads and writes that are the same for all five kinds of synced record.
import { expressionBuilder, type Insertable } from 'kysely';
import type { Project, Quotation, RecordKind, RecordTypes } from '../../domain/records';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Flag, Tables } from '../database/tables';
import { eraseDeletedText } from './deletedText';
import { columnsOf, type Columns } from './recordColumns';
import { noteDeletion } from './removals';
import { limitsOf, withinLimits, type ReadScope, type ScopeLimits, type WriteScope } from './scope';

const eb = expressionBuilder<Tables, RecordKind>();

const selectOne = precompiledQuery((sql, { id, ...limits }: ScopeLimits & { id: string }, kind: RecordKind) =>
  sql.selectFrom(kind).select('doc').where('id', '=', id).where(withinLimits(limits, kind))
);

const insertOne = precompiledQuery((sql, row: Insertable<Tables[RecordKind]>, kind: RecordKind) =>
  sql
    .insertInto(kind)
    .values(row)
    .onConflict(conflict => conflict.column('id').doNothing())
);

const updateOne = precompiledQuery((sql, { id, ...columns }: Columns<RecordKind> & { id: string }, kind: RecordKind) =>
  sql.updateTable(kind).set(columns).where('id', '=', id)
);

export async function findRecord<Kind extends RecordKind>(
  scope: ReadScope,
  kind: Kind,
  id: string
): Promise<RecordTypes[Kind] | undefined> {
  const [row] = (await selectOne(scope.sql, { id, ...limitsOf(scope, kind) }, kind)).rows;
  return row && JSON.parse(row.doc);
}

export async function findRecords<Kind extends 'customers' | 'products'>(
  scope: ReadScope,
  kind: Kind,
  ids: string[]
): Promise<RecordTypes[Kind][]> {
  if (!ids.length) return [];
  // The scope is checked on the rows, since SQLite would rather walk the business's index than look up many ids.
  const rows = await scope.sql.selectFrom<RecordKind>(kind).selectAll().where('id', 'in', ids).execute();
  const wanted = Object.entries(limitsOf(scope, kind));
  return rows.filter(row => wanted.every(([column, value]) => row[column as keyof typeof row] === value)).map(row => JSON.parse(row.doc));
}

/** False if the id is taken. */
export async function insertRecord<Kind extends RecordKind>(
  { sql, latestStamp }: WriteScope,
  kind: Kind,
  record: RecordTypes[Kind]
): Promise<boolean> {
  const { id, businessId } = record;
  const row = { id, businessId, stamp: latestStamp, doc: JSON.stringify(record), ...columnsOf[kind](record) };
  const { numAffectedRows } = await insertOne(sql, row as Insertable<Tables[RecordKind]>, kind);
  return Boolean(numAffectedRows);
}

/** Sets only the columns that changed, since SQLite rewrites the index entries of every column that is set. */
export async function replaceRecord<Kind extends RecordKind>(
  { sql, latestStamp }: WriteScope,
  kind: Kind,
  before: RecordTypes[Kind],
  after: RecordTypes[Kind]
): Promise<void> {
  const earlier: Record<string, unknown> = columnsOf[kind](before);
  const changed = Object.entries(columnsOf[kind](after)).filter(([column, value]) => value !== earlier[column]);
  const columns: Columns<RecordKind> = { stamp: latestStamp, doc: JSON.stringify(after), ...Object.fromEntries(changed) };
  await updateOne(sql, { ...columns, id: after.id }, kind);
}

/** A customer takes their records along. */
export async function deleteRecord(scope: WriteScope, kind: RecordKind, record: RecordTypes[RecordKind]): Promise<void> {
  const { id, businessId } = record;
  await noteDeletion(scope, kind, id);
  await scope.sql.deleteFrom(kind).where('id', '=', id).execute();
  if (kind === 'customers') await eraseDeletedText(scope, id);
  if (kind === 'projects') await eraseDeletedText(scope, (record as Project).customerId, id);
  if (kind !== 'products') return;
  const row = { id, businessId, doc: JSON.stringify({ ...record, imageUrl: null }) };
  await scope.sql
    .insertInto('deletedProducts')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}

const updateHasNextStep = precompiledQuery((sql, { customerId }: { customerId: string }) => {
  const pending = eb.selectFrom('followUps').select('id').where('customerId', '=', customerId).where('status', '=', 'pending');
  const hasNextStep = eb.case().when(eb.exists(pending)).then(eb.lit<Flag>(1)).else(eb.lit<Flag>(0)).end();
  return sql.updateTable('customers').set({ hasNextStep }).where('id', '=', customerId);
});

export async function refreshHasNextStep({ sql }: WriteScope, customerId: string): Promise<void> {
  await updateHasNextStep(sql, { customerId });
}

export async function setQuotedProducts({ sql }: WriteScope, { id: quotationId, lines }: Quotation): Promise<void> {
  await sql.deleteFrom('quotedProducts').where('quotationId', '=', quotationId).execute();
  const uses = [...new Set(lines.map(line => line.productId))].map(productId => ({ quotationId, productId }));
  if (uses.length) await sql.insertInto('quotedProducts').values(uses).execute();
}
