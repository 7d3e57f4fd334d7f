import type { RecordEditor } from '../../domain/RecordEditor';
import { inquirySummarySchema, type InquirySummary } from '../../domain/records';
import type { Write } from '../../domain/writes';
import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { parseStored } from '../../utils/parseStored';

const KEY = 'digests-before';
const COMPLETIONS_KEPT = 100;

interface Remembered {
  followUpId: string;
  customerId: string;
  /** The summary, under the name that release 0.1 stored it by. */
  digest: InquirySummary;
}

/** Each customer's summary as it was before this device's latest completions, so that an undo made offline can put it back. */
export class UndoSummaryStore {
  private newestFirst: Remembered[] = [];
  private stored = this.newestFirst;

  constructor(private readonly namespace: NamespacedStorage) {}

  async restore(): Promise<void> {
    this.newestFirst = this.stored = parseStored<Remembered[]>(await this.namespace.get(KEY), []);
  }

  /** Notes the summary when the write is a completion, and gives it back when the write is an undo. */
  track(write: Write, records: RecordEditor): InquirySummary | undefined {
    if (write.action !== 'complete' && write.action !== 'log' && write.action !== 'reopen') return undefined;
    const followUp = records.get('followUps', write.id);
    const customer = records.get('customers', write.action === 'log' ? write.body.customerId : (followUp?.customerId ?? null));
    if (!customer) return undefined;
    if (write.action === 'reopen') return this.recall(write.id, customer.id, followUp?.completedAt ?? '');
    const remembered = { followUpId: write.id, customerId: customer.id, digest: inquirySummarySchema.parse(customer) };
    this.newestFirst = [remembered, ...this.newestFirst.slice(0, COMPLETIONS_KEPT - 1)];
    return undefined;
  }

  /** A summary holds the start of a note, which must leave the device with its customer. */
  keepOnly(customers: { has(id: string): boolean }): Promise<void> {
    const kept = this.newestFirst.filter(({ customerId }) => customers.has(customerId));
    if (kept.length < this.newestFirst.length) this.newestFirst = kept;
    return this.store();
  }

  async store(): Promise<void> {
    if (this.stored !== this.newestFirst) await this.namespace.set(KEY, JSON.stringify((this.stored = this.newestFirst)));
  }

  /** Summaries noted later still count the undone contact, so they fall back to the one from before it. */
  private recall(followUpId: string, customerId: string, completedAt: string): InquirySummary | undefined {
    const digest = this.newestFirst.find(each => each.followUpId === followUpId)?.digest;
    this.newestFirst = this.newestFirst.flatMap(each => {
      const countsUndone = each.customerId === customerId && (each.digest.lastContactAt ?? '') >= completedAt;
      return countsUndone ? (digest ? { ...each, digest } : []) : each;
    });
    return digest;
  }
}
