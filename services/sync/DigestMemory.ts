import { customerDigestSchema, type CustomerDigest } from '../../domain/records';
import type { Write } from '../../domain/writes';
import type { RecordDraft } from '../../repositories/RecordDraft';
import type { Shelf } from '../../repositories/Shelf';

const KEY = 'digests-before';
const COMPLETIONS_KEPT = 100;

interface Remembered {
  followUpId: string;
  customerId: string;
  digest: CustomerDigest;
}

/** Each customer's digest as it was before this device's latest completions, so that an undo made offline can put it back. */
export class DigestMemory {
  private newestFirst: Remembered[] = [];
  private stored = this.newestFirst;

  constructor(private readonly shelf: Shelf) {}

  async restore(): Promise<void> {
    this.newestFirst = this.stored = JSON.parse((await this.shelf.get(KEY)) ?? '[]') as Remembered[];
  }

  /** Notes the digest when the write is a completion, and gives it back when the write is an undo. */
  pass(write: Write, records: RecordDraft): CustomerDigest | undefined {
    if (write.action !== 'complete' && write.action !== 'log' && write.action !== 'reopen') return undefined;
    const followUp = records.get('followUps', write.id);
    const customer = records.get('customers', write.action === 'log' ? write.body.customerId : (followUp?.customerId ?? null));
    if (!customer) return undefined;
    if (write.action === 'reopen') return this.recall(write.id, customer.id, followUp?.completedAt ?? '');
    const remembered = { followUpId: write.id, customerId: customer.id, digest: customerDigestSchema.parse(customer) };
    this.newestFirst = [remembered, ...this.newestFirst.slice(0, COMPLETIONS_KEPT - 1)];
    return undefined;
  }

  /** A digest holds the start of a note, which must leave the device with its customer. */
  keepOnly(customers: { has(id: string): boolean }): Promise<void> {
    const kept = this.newestFirst.filter(({ customerId }) => customers.has(customerId));
    if (kept.length < this.newestFirst.length) this.newestFirst = kept;
    return this.store();
  }

  async store(): Promise<void> {
    if (this.stored !== this.newestFirst) await this.shelf.set(KEY, JSON.stringify((this.stored = this.newestFirst)));
  }

  /** Digests noted later still count the undone contact, so they fall back to the one from before it. */
  private recall(followUpId: string, customerId: string, completedAt: string): CustomerDigest | undefined {
    const digest = this.newestFirst.find(each => each.followUpId === followUpId)?.digest;
    this.newestFirst = this.newestFirst.flatMap(each => {
      const countsUndone = each.customerId === customerId && (each.digest.lastContactAt ?? '') >= completedAt;
      return countsUndone ? (digest ? { ...each, digest } : []) : each;
    });
    return digest;
  }
}
