import { followUpsOf, projectsOf, quotationsOf } from './followUps/customerRecords';
import type { RecordTables } from './LocalRecords';
import { RECORD_KINDS, type RecordKind, type RecordTypes } from './records';
import { RecordTable } from './RecordTable';

export const CUSTOMER_OWNED_KINDS = ['projects', 'quotations', 'followUps'] as const;
export type OwnedKind = (typeof CUSTOMER_OWNED_KINDS)[number];
export type AnyRecord = RecordTypes[RecordKind];
export type RecordLists = { [Kind in RecordKind]: RecordTypes[Kind][] };

export const recordTablesOf = (tableOf: (kind: RecordKind) => RecordTable<AnyRecord>): RecordTables =>
  Object.fromEntries(RECORD_KINDS.map(kind => [kind, tableOf(kind)])) as unknown as RecordTables;

export const noRecords = (): RecordTables => recordTablesOf(() => RecordTable.of([]));

const RECORDS_OF: { [Kind in OwnedKind]: (table: RecordTable<RecordTypes[Kind]>, customerId: string) => RecordTypes[Kind][] } = {
  projects: projectsOf,
  quotations: quotationsOf,
  followUps: followUpsOf,
};

/** Edits a set of records without touching it. A table is copied only when it is read whole after a change, so the rest keep their identity. */
export class RecordEditor {
  /** By kind and id; undefined marks a removal. */
  readonly edits = new Map<RecordKind, Map<string, AnyRecord | undefined>>();
  private readonly copies = new Map<RecordKind, RecordTable<AnyRecord>>();
  private readonly idsByCustomer = new Map<RecordKind, Map<string, Set<string>>>();

  constructor(readonly original: RecordTables) {}

  get tables(): RecordTables {
    return recordTablesOf(kind => this.table(kind));
  }

  table<Kind extends RecordKind>(kind: Kind): RecordTables[Kind] {
    const original: RecordTable<AnyRecord> = this.original[kind];
    const copy = this.copies.get(kind) ?? original.with([...(this.edits.get(kind) ?? [])].map(([id, after]) => ({ id, after })));
    this.copies.set(kind, copy);
    return copy as RecordTables[Kind];
  }

  get<Kind extends RecordKind>(kind: Kind, id: string | null): RecordTypes[Kind] | undefined {
    if (id === null) return undefined;
    const edits = this.edits.get(kind);
    return (edits?.has(id) ? edits : this.original[kind]).get(id) as RecordTypes[Kind] | undefined;
  }

  put<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]): void {
    this.edit(kind, record.id, record);
    const index = this.idsByCustomer.get(kind);
    if (index) addTo(index, record);
  }

  /** A customer takes their projects, quotations and follow-ups along. */
  remove(kind: RecordKind, id: string): void {
    this.edit(kind, id, undefined);
    if (kind !== 'customers') return;
    for (const owned of CUSTOMER_OWNED_KINDS) for (const record of this.ofCustomer(owned, id)) this.remove(owned, record.id);
  }

  ofCustomer<Kind extends OwnedKind>(kind: Kind, customerId: string): RecordTypes[Kind][] {
    const original = RECORDS_OF[kind](this.original[kind] as RecordTable<RecordTypes[Kind]>, customerId);
    const ids = new Set([...original.map(({ id }) => id), ...(this.editedIdsByCustomer(kind).get(customerId) ?? [])]);
    return [...ids].flatMap(id => this.get(kind, id) ?? []);
  }

  private editedIdsByCustomer(kind: OwnedKind): Map<string, Set<string>> {
    const known = this.idsByCustomer.get(kind);
    if (known) return known;
    const index = new Map<string, Set<string>>();
    this.edits.get(kind)?.forEach(record => record && addTo(index, record));
    this.idsByCustomer.set(kind, index);
    return index;
  }

  private edit(kind: RecordKind, id: string, record: AnyRecord | undefined): void {
    if (this.get(kind, id) === record) return;
    this.edits.set(kind, (this.edits.get(kind) ?? new Map<string, AnyRecord | undefined>()).set(id, record));
    this.copies.delete(kind);
  }
}

function addTo(index: Map<string, Set<string>>, record: AnyRecord): void {
  if ('customerId' in record) index.set(record.customerId, (index.get(record.customerId) ?? new Set<string>()).add(record.id));
}
