import { refusals } from '../../locales/en/refusals';
import type { AnyRecord } from '../RecordEditor';
import type { Customer, InquirySummary, RecordKind, RecordTypes } from '../records';
import { conflictError, notFound } from '../Refusal';
import type { Outlines, RecordSource } from './EffectContext';

export interface StagedChange {
  kind: RecordKind;
  id: string;
  /** Missing for a new record. */
  before?: AnyRecord;
  /** Missing for a deleted one. */
  after?: AnyRecord;
  /** Only a customer's summary changed, which is no edit of the customer. */
  isSummaryOnly?: boolean;
}

/** One write's changes, held apart until its effect has run to the end, so that a refusal leaves nothing behind. */
export class StagedChanges {
  private readonly staged = new Map<string, StagedChange>();

  constructor(
    private readonly source: RecordSource,
    /** The `updatedAt` that an edit gives a record. */
    private readonly versionAfter: (before: AnyRecord) => string
  ) {}

  /** In the order first touched. */
  get changes(): StagedChange[] {
    return [...this.staged.values()];
  }

  get<Kind extends RecordKind>(kind: Kind, id: string | null | undefined): RecordTypes[Kind] | undefined {
    if (!id) return undefined;
    const change = this.staged.get(kind + id);
    return change ? (change.after as RecordTypes[Kind] | undefined) : this.source.get(kind, id);
  }

  require<Kind extends RecordKind>(kind: Kind, id: string): RecordTypes[Kind] {
    const record = this.get(kind, id);
    if (!record) throw notFound(kind);
    return record;
  }

  ofCustomer<Kind extends keyof Outlines>(kind: Kind, customerId: string): Outlines[Kind][] {
    const untouched = this.source.ofCustomer(kind, customerId).filter(({ id }) => !this.staged.has(kind + id));
    const touched = this.changes.flatMap(change => (change.kind === kind && change.after ? (change.after as Outlines[Kind]) : []));
    return [...untouched, ...(touched as Outlines[Kind][]).filter(record => record.customerId === customerId)];
  }

  /** Whoever stores the changes refuses an id that is taken. */
  add<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]): RecordTypes[Kind] {
    if (this.staged.has(kind + record.id)) throw conflictError('duplicate_id', refusals.idTaken);
    this.staged.set(kind + record.id, { kind, id: record.id, after: record });
    return record;
  }

  save<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]): RecordTypes[Kind] {
    const { before } = this.changeOf(kind, record.id);
    const after = before ? { ...record, updatedAt: this.versionAfter(before) } : record;
    this.staged.set(kind + record.id, { kind, id: record.id, before, after });
    return after;
  }

  saveSummary(customerId: string, summary: Partial<InquirySummary>): Customer {
    const customer = this.require('customers', customerId);
    if (Object.entries(summary).every(([name, value]) => customer[name as keyof Customer] === value)) return customer;
    const isSummaryOnly = this.staged.get(`customers${customerId}`)?.isSummaryOnly ?? !this.staged.has(`customers${customerId}`);
    const after = { ...customer, ...summary };
    this.staged.set(`customers${customerId}`, { ...this.changeOf('customers', customerId), after, isSummaryOnly });
    return after;
  }

  /** A customer takes their projects and follow-ups along. */
  remove(kind: RecordKind, id: string): void {
    this.staged.set(kind + id, { kind, id, before: this.changeOf(kind, id).before });
  }

  private changeOf(kind: RecordKind, id: string): StagedChange {
    return this.staged.get(kind + id) ?? { kind, id, before: this.source.get(kind, id) };
  }
}
