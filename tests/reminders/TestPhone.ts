// The app's reminder service on a fake phone, which can be opened, left, killed and given new records.
import { RecordTable } from '../../domain/RecordTable';
import { PhoneReminderChannel } from '../../services/reminders/PhoneReminderChannel';
import { Reminders } from '../../services/reminders/Reminders';
import { answeringLate, unevenPause } from '../phone/answerLate';
import { FakeNotificationSystem } from './FakeNotificationSystem';
import { flushPromises, type TestClock } from './TestClock';

export interface Alert {
  id: string;
  title: string;
  text: string;
  time: number;
  by: 'system' | 'card';
}

export const OPENING_HOURS = { opensAt: '10:00', closesAt: '19:00', closedDays: [], closedDates: [] };

export const localRecordsOf = (userId: string, followUps, customers, hours = {}) => ({
  me: { id: userId },
  business: { ...OPENING_HOURS, ...hours },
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
    await flushPromises();
  }

  async leave(): Promise<void> {
    this.system.app = 'background';
    await this.process().setAppOpen(false);
    await flushPromises();
  }

  kill(): void {
    this.timers.forEach(cancel => cancel());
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
    await flushPromises();
  }

  /** What has caught the user's eye since the last call: banners, and cards in the app. */
  takeAlerts(): Alert[] {
    const deliveries = this.system.deliveries.slice(this.deliveriesTaken);
    this.deliveriesTaken += deliveries.length;
    const banners = deliveries
      .filter(({ isBanner }) => isBanner)
      .map(({ id, title, text, time }) => ({ id, title, text, time, by: 'system' }));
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
      const cancel = clock.after(delayMs, () => (timers.delete(cancel), call()));
      timers.add(cancel);
      return () => (timers.delete(cancel), cancel());
    };
    this.app = new Reminders({
      channel: new PhoneReminderChannel(system.library, system.platform, clock.now),
      storage: answeringLate(
        { get: key => stored.get(key), set },
        unevenPause(async () => undefined),
        /./
      ),
      clock: { now: clock.now, after },
      readLocalRecords: () => this.localRecords,
    });
    this.app.state.subscribe(({ cards }, before) => {
      // A card whose words have changed is the same alert. One that comes again in the same words is a repeat.
      const isReworded = (card, former) => card.occasion === former.occasion && card.title + card.text !== former.title + former.text;
      const added = cards.filter(card => !before.cards.some(former => former === card || isReworded(card, former)));
      this.cards.push(...added.map(({ id, title, text }) => ({ id, title, text, time: clock.now(), by: 'card' })));
    });
    this.app.listen();
    return this.app;
  }
}
