import { RECORD_KINDS, type RecordKind, type RecordTypes } from '../domain/records';
import type { RecordMaps } from '../domain/Showroom';

export const CUSTOMER_OWNED_KINDS = ['projects', 'quotations', 'followUps'] as const;
export type OwnedKind = (typeof CUSTOMER_OWNED_KINDS)[number];
export type AnyRecord = RecordTypes[RecordKind];
export type RecordLists = { [Kind in RecordKind]: RecordTypes[Kind][] };

export const recordMapsOf = (mapOf: (kind: RecordKind) => ReadonlyMap<string, AnyRecord>): RecordMaps =>
  Object.fromEntries(RECORD_KINDS.map(kind => [kind, mapOf(kind)])) as unknown as RecordMaps;

export const NO_RECORDS = recordMapsOf(() => new Map());

// One save asks about one customer, which a scan answers far sooner than an index can be built.
const SCANS_BEFORE_INDEXING = 20;

/** Edits a set of records without touching it. A map is copied on its first change, so the rest keep their identity. */
export class RecordDraft {
  readonly changedIds = new Map<RecordKind, Set<string>>();
  private readonly copies = new Map<RecordKind, Map<string, AnyRecord>>();
  private readonly idsByCustomer = new Map<RecordKind, Map<string, Set<string>>>();
  private scansLeft = SCANS_BEFORE_INDEXING;

  constructor(readonly original: RecordMaps) {}

  get maps(): RecordMaps {
    return recordMapsOf(kind => this.all(kind));
  }

  all<Kind extends RecordKind>(kind: Kind): ReadonlyMap<string, RecordTypes[Kind]> {
    return (this.copies.get(kind) ?? this.original[kind]) as ReadonlyMap<string, RecordTypes[Kind]>;
  }

  get<Kind extends RecordKind>(kind: Kind, id: string | null): RecordTypes[Kind] | undefined {
    return id === null ? undefined : this.all(kind).get(id);
  }

  put<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]): void {
    if (this.get(kind, record.id) === record) return;
    this.editable(kind, record.id).set(record.id, record);
    const index = this.idsByCustomer.get(kind);
    if (index) addTo(index, record);
  }

  /** A customer takes their projects, quotations and follow-ups along. */
  remove(kind: RecordKind, id: string): void {
    if (this.get(kind, id)) this.editable(kind, id).delete(id);
    if (kind !== 'customers') return;
    for (const owned of CUSTOMER_OWNED_KINDS) for (const record of this.ofCustomer(owned, id)) this.remove(owned, record.id);
  }

  ofCustomer<Kind extends OwnedKind>(kind: Kind, customerId: string): RecordTypes[Kind][] {
    let index = this.idsByCustomer.get(kind);
    if (!index && this.scansLeft-- > 0) return Array.from(this.all(kind).values()).filter(record => record.customerId === customerId);
    if (!index) {
      this.idsByCustomer.set(kind, (index = new Map()));
      for (const record of this.all(kind).values()) addTo(index, record);
    }
    return [...(index.get(customerId) ?? [])].flatMap(id => this.get(kind, id) ?? []);
  }

  private editable(kind: RecordKind, id: string): Map<string, AnyRecord> {
    const copy = this.copies.get(kind) ?? new Map<string, AnyRecord>(this.original[kind]);
    this.copies.set(kind, copy);
    this.changedIds.set(kind, (this.changedIds.get(kind) ?? new Set<string>()).add(id));
    return copy;
  }
}

function addTo(index: Map<string, Set<string>>, record: AnyRecord): void {
  if ('customerId' in record) index.set(record.customerId, (index.get(record.customerId) ?? new Set<string>()).add(record.id));
}
