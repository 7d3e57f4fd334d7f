import { asDay } from '../../domain/days';
import type { EffectContext, EffectEvent, RecordSource } from '../../domain/effects/EffectContext';
import { StagedChanges } from '../../domain/effects/StagedChanges';
import type { LocalRecords, RecordTables } from '../../domain/LocalRecords';
import { RecordEditor } from '../../domain/RecordEditor';
import type { Product } from '../../domain/records';
import { definitionOf, idsMadeBy } from '../../domain/writes';
import { newId } from '../../utils/newId';
import { bodyOf, type QueuedWrite } from '../queue/QueuedWrite';

export interface Writer extends Pick<LocalRecords, 'me' | 'business' | 'staff'> {
  /** Those that a sync has removed, which an open form may still name. */
  deletedProducts: ReadonlyMap<string, Product>;
}

export interface UnsentEvent extends EffectEvent {
  at: string;
}

type Entry = Pick<QueuedWrite, 'write' | 'savedAt' | 'digestBefore'>;

/** The device's records while queued writes are applied to them, by the same effects that the server will run. */
export class OptimisticRecords extends RecordEditor {
  readonly unsentIds = new Set<string>();
  readonly events: UnsentEvent[] = [];

  constructor(
    original: RecordTables,
    private readonly writer: Writer
  ) {
    super(original);
  }

  /**
   * Throws, having changed no record, what the server would answer. Where the records already hold the effect (the answer
   * was lost, but a sync brought it), it does nothing. Looking for a duplicate phone is a scan, so only a new save asks for it.
   */
  applyWrite(entry: Entry, { checksPhone = false } = {}): void {
    const { write, savedAt: at } = entry;
    for (const id of [write.id, ...idsMadeBy(write)]) this.unsentIds.add(id);
    const context = this.contextFor(entry, checksPhone);
    // Only the server can say whether a patch met a colleague's change.
    definitionOf(write).effect(context, write.id, bodyOf(entry, this.get(write.kind, write.id)?.updatedAt));

    const { changes } = context.records;
    if (changes.some(({ kind, id, before }) => !before && this.get(kind, id))) return;
    for (const { kind, id, after, isSummaryOnly } of changes) {
      if (after) this.put(kind, after);
      else this.remove(kind, id);
      if (!isSummaryOnly) this.unsentIds.add(id);
    }
    this.events.push(...context.events.map(event => ({ ...event, at })));
  }

  private contextFor({ savedAt: at, digestBefore }: Entry, checksPhone: boolean): EffectContext {
    const { business, me } = this.writer;
    const source = this.sourceOfRecords(checksPhone);
    // `updatedAt` stays the server's, since it is the version by which a conflict is told.
    const records = new StagedChanges(source, before => before.updatedAt);
    const writing = { business, user: me, userId: me.id, at, now: at, newId, dayOf: asDay, takeQuotationNumber: () => null };
    return { ...writing, source, records, events: [], remarks: new Set(), earlierSummary: digestBefore };
  }

  /** What only the server can know is taken to be in order. */
  private sourceOfRecords(checksPhone: boolean): RecordSource {
    const { staff, deletedProducts } = this.writer;
    return {
      get: (kind, id) => this.get(kind, id),
      ofCustomer: (kind, customerId) => this.ofCustomer(kind, customerId),
      products: ids => ids.flatMap(id => this.get('products', id) ?? []),
      deletedProducts: ids => ids.flatMap(id => deletedProducts.get(id) ?? this.original.products.get(id) ?? []),
      wasDeleted: () => true,
      otherCustomerWithPhone: ({ id, phoneE164 }) =>
        checksPhone ? this.table('customers').all.find(other => other.phoneE164 === phoneE164 && other.id !== id) : undefined,
      wasAssignee: () => true,
      isQuoted: productId => this.table('quotations').all.some(({ lines }) => lines.some(line => line.productId === productId)),
      projectsSelecting: productId => this.table('projects').all.filter(({ productIds }) => productIds.includes(productId)),
      hasImage: () => true,
      staffMember: id => staff.get(id),
    };
  }
}
