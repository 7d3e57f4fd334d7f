import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { parseStored } from '../../utils/parseStored';
import type { Reminder } from './ReminderChannel';

export type ReminderStorage = Pick<NamespacedStorage, 'get' | 'set'>;

/** Occasions, each with its reminder's time. */
type Entries = [occasion: string, at: number][];

const KEY = 'ledger';
/** Longer than any change of time zone, so that an occasion cannot come round again. */
const KEPT_MS = 3 * 24 * 60 * 60_000;

/** Remembers what has fired on this phone, through restarts and sign-outs. It holds only ids and times. */
export class FiredReminderLog {
  private readonly fired = new Map<string, number>();
  /** What was left with the system, which tells nobody when it fires with the app closed. */
  private handedOver?: Entries;
  private stored?: string;

  constructor(private readonly storage: ReminderStorage) {}

  /** Reads afresh each time, since another browser tab may have fired some. */
  async read(): Promise<void> {
    this.stored = await this.storage.get(KEY);
    const { fired = [], handedOver = [] } = parseStored<{ fired?: Entries; handedOver?: Entries }>(this.stored, {});
    for (const [occasion, at] of fired) this.fired.set(occasion, at);
    this.handedOver ??= handedOver;
  }

  firedOccasions(): ReadonlySet<string> {
    return new Set(this.fired.keys());
  }

  noteFired({ occasion, at }: Reminder): void {
    this.fired.set(occasion, at);
  }

  /** What was due by then, and the system no longer holds, has fired. */
  inferFired(held: ReadonlySet<string>, dueBy: number): void {
    for (const [occasion, at] of this.handedOver ?? []) if (!held.has(occasion) && at <= dueBy) this.fired.set(occasion, at);
  }

  async write(handedOver: readonly Reminder[], now: number): Promise<void> {
    this.handedOver = handedOver.map(({ occasion, at }) => [occasion, at]);
    for (const [occasion, at] of this.fired) if (at < now - KEPT_MS) this.fired.delete(occasion);
    const text = JSON.stringify({ fired: [...this.fired], handedOver: this.handedOver });
    if (text !== this.stored) await this.storage.set(KEY, text);
  }
}
