import type { ReminderRecords } from '../../domain/reminders/occasions';
import { planReminders } from '../../domain/reminders/planReminders';
import { currentSubject } from '../../domain/reminders/subjects';
import { LEAD_MINUTES } from '../../domain/reminders/timings';
import type { Clock } from '../../utils/Clock';
import type { FiredReminderLog } from './FiredReminderLog';
import { TOO_CLOSE_MS, type Reminder, type ReminderChannel, type ReminderPermission } from './ReminderChannel';
import { withText } from './reminderWording';
import { applyReminderPlan } from './applyReminderPlan';

export interface Channels {
  system: ReminderChannel;
  /** Takes over while the system may not show reminders. */
  inApp: ReminderChannel;
}

export interface ReconcileInput {
  /** Null when nobody is signed in. */
  localRecords: ReminderRecords | null;
  isSwitchedOn: boolean;
  isClosingOn: boolean;
  isAppOpen: boolean;
  rearm: boolean;
  testAt?: number;
  /** Occasions whose reminder the user has answered or closed. */
  dismissed: ReadonlySet<string>;
}

export interface Reconciled {
  permission: ReminderPermission;
  planned: Reminder[];
  refused: Reminder[];
}

/** Makes the channels match the plan. It is the only caller of `schedule` and `cancel`. */
export class ReminderReconciler {
  constructor(
    private readonly channels: Channels,
    private readonly firedLog: FiredReminderLog,
    private readonly clock: Clock
  ) {}

  /** The input is read after the slow look-ups, so that it is as fresh as it can be. Without one, the system keeps what it has. */
  async reconcile(readInput: () => ReconcileInput | undefined): Promise<Reconciled | undefined> {
    const { system, inApp } = this.channels;
    const [permission] = await Promise.all([system.permission(), this.firedLog.read()]);
    const [heldBySystem, heldInApp, tray] = await Promise.all([system.waiting(), inApp.waiting(), system.inTray()]);
    const input = readInput();
    if (!input) {
      await Promise.all(heldInApp.map(({ id }) => inApp.cancel(id)));
      return undefined;
    }
    const { localRecords, isSwitchedOn, isClosingOn, isAppOpen, rearm, testAt, dismissed } = input;
    const now = this.clock.now();

    const held = new Set([...heldBySystem, ...heldInApp].map(({ occasion }) => occasion));
    for (const reminder of tray) this.firedLog.noteFired(reminder);
    // With the permission withdrawn, the latest reminders were probably never shown, and are still in time for a card.
    this.firedLog.inferFired(held, permission === 'granted' ? now + TOO_CLOSE_MS : now - LEAD_MINUTES * 60_000);
    const usesSystem = permission === 'granted' && isSwitchedOn;
    const needsOpenApp = !usesSystem || !system.outlivesApp;
    const facts = { now, held, testAt, isClosingOn, needsOpenApp, fired: this.firedLog.firedOccasions() };
    const planned = localRecords ? planReminders(localRecords, facts).map(reminder => withText(reminder, usesSystem)) : [];

    const stale = tray.filter(
      reminder => !localRecords || dismissed.has(reminder.occasion) || !currentSubject(reminder, localRecords, now)
    );
    const wanted = usesSystem ? planned : [];
    const refused = await applyReminderPlan(system, { wanted, held: heldBySystem, stale, now, rearm: rearm && system.outlivesApp });
    // A card shown while nobody is looking would use up the reminder.
    await applyReminderPlan(inApp, { wanted: !usesSystem && isAppOpen ? planned : [], held: heldInApp, stale: [], now, rearm: false });

    const handedOver = system.outlivesApp ? wanted.filter(reminder => !refused.includes(reminder)) : [];
    for (const reminder of handedOver) if (reminder.at <= now && !held.has(reminder.occasion)) this.firedLog.noteFired(reminder);
    await this.firedLog.write(handedOver, now);
    return { permission, planned, refused };
  }
}
