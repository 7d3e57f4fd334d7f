// Reads and writes that are the same for all five kinds of synced record.
import { expressionBuilder, type Insertable } from 'kysely';
import type { RecordKind, RecordTypes } from '../../domain/records';
import { compiledOnce } from '../database/compiledOnce';
import type { Tables } from '../database/tables';
import { columnsOf, type Columns } from './recordColumns';
import { noteRemovals } from './removals';
import { CHILD_KINDS, inScope, scopeOf, type Scope, type Viewing, type Writing } from './scope';

const eb = expressionBuilder<Tables, RecordKind>();

const selectOne = compiledOnce((sql, wanted: Scope & { id: string }, kind: RecordKind) =>
  sql.selectFrom(kind).select('doc').where(eb.and(wanted))
);

const insertOne = compiledOnce((sql, row: Insertable<Tables[RecordKind]>, kind: RecordKind) =>
  sql
    .insertInto(kind)
    .values(row)
    .onConflict(conflict => conflict.column('id').doNothing())
);

const updateOne = compiledOnce((sql, { id, ...columns }: Columns<RecordKind> & { id: string }, kind: RecordKind) =>
  sql.updateTable(kind).set(columns).where('id', '=', id)
);

export async function findRecord<Kind extends RecordKind>(
  viewing: Viewing,
  kind: Kind,
  id: string
): Promise<RecordTypes[Kind] | undefined> {
  const [row] = (await selectOne(viewing.sql, { id, ...scopeOf(viewing, kind) }, kind)).rows;
  return row && JSON.parse(row.doc);
}

export async function findRecords<Kind extends RecordKind>(viewing: Viewing, kind: Kind, ids: string[]): Promise<RecordTypes[Kind][]> {
  if (!ids.length) return [];
  const query = viewing.sql.selectFrom<RecordKind>(kind).select('doc').where('id', 'in', ids).where(inScope(viewing, kind));
  return (await query.execute()).map(row => JSON.parse(row.doc));
}

/** False if the id is taken. `extra` holds the columns that are not derived from the record. */
export async function insertRecord<Kind extends RecordKind>(
  { sql, clock }: Writing,
  kind: Kind,
  record: RecordTypes[Kind],
  extra?: Columns<Kind>
): Promise<boolean> {
  const { id, businessId } = record;
  const row = { id, businessId, stamp: clock, doc: JSON.stringify(record), ...columnsOf[kind](record), ...extra };
  const { numAffectedRows } = await insertOne(sql, row as Insertable<Tables[RecordKind]>, kind);
  return Boolean(numAffectedRows);
}

/** Sets only the columns that changed, since SQLite rewrites the index entries of every column that is set. */
export async function replaceRecord<Kind extends RecordKind>(
  { sql, clock }: Writing,
  kind: Kind,
  before: RecordTypes[Kind],
  after: RecordTypes[Kind],
  extra?: Columns<Kind>
): Promise<void> {
  const earlier: Record<string, unknown> = columnsOf[kind](before);
  const changed = Object.entries(columnsOf[kind](after)).filter(([column, value]) => value !== earlier[column]);
  const columns: Columns<RecordKind> = { stamp: clock, doc: JSON.stringify(after), ...Object.fromEntries(changed), ...extra };
  await updateOne(sql, { ...columns, id: after.id }, kind);
}

async function noteCustomerRemoval(writing: Writing, customerId: string): Promise<void> {
  await noteRemovals(writing, 'customers', eb('id', '=', customerId));
  for (const kind of CHILD_KINDS) await noteRemovals(writing, kind, eb('customerId', '=', customerId));
}

/** A customer takes their records along. */
export async function deleteRecord(writing: Writing, kind: RecordKind, id: string): Promise<void> {
  await (kind === 'customers' ? noteCustomerRemoval(writing, id) : noteRemovals(writing, kind, eb('id', '=', id)));
  await writing.sql.deleteFrom(kind).where('id', '=', id).execute();
}

/** The former holder's next sync removes the customer and their records; the new holder's brings them all, however old. */
export async function changeHolder(writing: Writing, customerId: string, holderId: string): Promise<void> {
  await noteCustomerRemoval(writing, customerId);
  for (const kind of CHILD_KINDS) {
    await writing.sql.updateTable(kind).set({ holderId, stamp: writing.clock }).where('customerId', '=', customerId).execute();
  }
}
