import { customerDigestSchema, type CustomerDigest } from '../../domain/records';
import type { Write } from '../../domain/writes';
import type { RecordDraft } from '../../repositories/RecordDraft';
import type { Shelf } from '../../repositories/Shelf';

const KEY = 'digests-before';
const COMPLETIONS_KEPT = 100;

/** Each customer's digest as it was before this device's latest completions, so that an undo made offline can put it back. */
export class DigestMemory {
  private byFollowUp: [string, CustomerDigest][] = [];
  private isStored = true;

  constructor(private readonly shelf: Shelf) {}

  async restore(): Promise<void> {
    this.byFollowUp = JSON.parse((await this.shelf.get(KEY)) ?? '[]') as [string, CustomerDigest][];
  }

  /** Notes the digest when the write is a completion, and gives it back when the write is an undo. */
  pass(write: Write, records: RecordDraft): CustomerDigest | undefined {
    if (write.action === 'reopen') return this.byFollowUp.find(([id]) => id === write.id)?.[1];
    if (write.action !== 'complete' && write.action !== 'log') return undefined;
    const customerId = write.action === 'log' ? write.body.customerId : records.get('followUps', write.id)?.customerId;
    const customer = records.get('customers', customerId ?? null);
    if (!customer) return undefined;
    this.byFollowUp = [[write.id, customerDigestSchema.parse(customer)], ...this.byFollowUp.slice(0, COMPLETIONS_KEPT - 1)];
    this.isStored = false;
    return undefined;
  }

  async store(): Promise<void> {
    if (this.isStored) return;
    this.isStored = true;
    await this.shelf.set(KEY, JSON.stringify(this.byFollowUp));
  }
}
