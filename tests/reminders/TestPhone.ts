// The app's reminder service on a fake phone, which can be opened, left, killed and given new records.
import { RecordTable } from '../../domain/RecordTable';
import { PhoneReminderChannel } from '../../services/reminders/PhoneReminderChannel';
import { Reminders } from '../../services/reminders/Reminders';
import { FakeNotificationSystem } from './FakeNotificationSystem';
import { settle, type TestClock } from './TestClock';

export interface Alert {
  id: string;
  title: string;
  text: string;
  time: number;
  by: 'system' | 'card';
}

export const localRecordsOf = (userId: string, followUps, customers) => ({
  me: { id: userId },
  followUps: RecordTable.of(followUps),
  customers: RecordTable.of(customers),
});

export class TestPhone {
  readonly system: FakeNotificationSystem;
  readonly stored = new Map<string, string>();
  isStorageFull = false;
  /** What the device has cached. Null when nobody is signed in. */
  localRecords = null;
  /** Undefined while the app's process is not running. */
  app?: Reminders;
  private readonly cards: Alert[] = [];
  private readonly timers = new Set<() => void>();
  private deliveriesTaken = 0;

  constructor(
    platform: 'ios' | 'android',
    readonly clock: TestClock
  ) {
    this.system = new FakeNotificationSystem(platform, clock);
  }

  async open(): Promise<void> {
    this.system.app = 'foreground';
    await this.process().setAppOpen(true);
    await settle();
  }

  async leave(): Promise<void> {
    this.system.app = 'background';
    await this.process().setAppOpen(false);
    await settle();
  }

  kill(): void {
    this.timers.forEach(callOff => callOff());
    this.timers.clear();
    this.system.kill();
    this.app = undefined;
  }

  forceStop(): void {
    this.kill();
    this.system.forceStop();
  }

  async restart(): Promise<void> {
    this.kill();
    await this.open();
  }

  /** A sync, a save, a sign-in or a sign-out. With the app closed, it is the background task's sync. */
  async learn(localRecords): Promise<void> {
    this.localRecords = localRecords;
    if (this.system.app === 'closed') this.system.app = 'background';
    await this.process().reconcile();
    await settle();
  }

  /** What has caught the user's eye since the last call: banners, and cards in the app. */
  takeAlerts(): Alert[] {
    const deliveries = this.system.deliveries.slice(this.deliveriesTaken);
    this.deliveriesTaken += deliveries.length;
    const banners = deliveries.filter(({ isBanner }) => isBanner).map(({ isBanner: _, ...banner }) => ({ ...banner, by: 'system' }));
    return [...banners, ...this.cards.splice(0)].sort((a, b) => a.time - b.time);
  }

  private process(): Reminders {
    if (this.app) return this.app;
    const { clock, system, stored, timers } = this;
    const set = async (key, value) => {
      if (this.isStorageFull) throw new Error('database or disk is full');
      stored.set(key, value);
    };
    const after = (delayMs, call) => {
      const callOff = clock.after(delayMs, () => (timers.delete(callOff), call()));
      timers.add(callOff);
      return () => (timers.delete(callOff), callOff());
    };
    this.app = new Reminders({
      channel: new PhoneReminderChannel(system.library, system.platform, clock.now),
      storage: { get: async key => stored.get(key), set },
      clock: { now: clock.now, after },
      readLocalRecords: () => this.localRecords,
    });
    this.app.state.subscribe(({ cards }, before) => {
      const added = cards.filter(card => !before.cards.includes(card));
      this.cards.push(...added.map(({ id, title, text }) => ({ id, title, text, time: clock.now(), by: 'card' })));
    });
    this.app.listen();
    return this.app;
  }
}
