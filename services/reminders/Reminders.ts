import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReminderRecords } from '../../domain/reminders/occasions';
import { currentSubject } from '../../domain/reminders/subjects';
import { RINGING_MS, TEST_DELAY_SECONDS } from '../../domain/reminders/timings';
import { appLog } from '../../utils/appLog';
import type { Clock } from '../../utils/Clock';
import { parseStored } from '../../utils/parseStored';
import { FiredReminderLog, type ReminderStorage } from './FiredReminderLog';
import { MemoryReminderChannel } from './MemoryReminderChannel';
import type { Reminder, ReminderChannel, ReminderPermission, ReminderResponse } from './ReminderChannel';
import { ReminderReconciler, type Channels, type ReconcileInput } from './ReminderReconciler';
import { wordingOf } from './reminderWording';

const PREFERENCES_KEY = 'preferences';
/** While the app is open, this notices a new day, zone or permission, and retries after a failure. */
const RECHECK_MS = 60_000;

/** This phone's, whoever is signed in. */
interface Preferences {
  isSwitchedOn: boolean;
  /** The reminder an hour before closing. */
  isClosingOn: boolean;
  wasAsked: boolean;
}

export interface ReminderState extends Preferences {
  /** Null until it is known. */
  permission: ReminderPermission | null;
  nextAt: number | null;
  hasFailed: boolean;
  isAppOpen: boolean;
  /** Fired with the app open and not yet answered, oldest first. */
  cards: readonly Reminder[];
  /** A tap or a button in the tray that the screens have yet to act on. */
  response: ReminderResponse | null;
}

export interface ReminderDependencies {
  channel: ReminderChannel;
  storage: ReminderStorage;
  clock: Clock;
  /** Null when nobody is signed in; undefined while the records are still loading. */
  readLocalRecords: () => ReminderRecords | null | undefined;
}

/** Decides when to reconcile, and holds what the screens show about reminders. */
export class Reminders {
  readonly state = createStore<ReminderState>(() => ({
    isSwitchedOn: true,
    isClosingOn: true,
    wasAsked: false,
    permission: null,
    nextAt: null,
    hasFailed: false,
    isAppOpen: false,
    cards: [],
    response: null,
  }));
  private readonly channels: Channels;
  private readonly firedLog: FiredReminderLog;
  private readonly reconciler: ReminderReconciler;
  private readonly dismissed = new Set<string>();
  private mustRearm = true;
  private hasPreferences = false;
  private testAt?: number;
  private running: Promise<void> = Promise.resolve();
  private queued?: Promise<void>;
  private cancelRecheck?: () => void;

  constructor(private readonly dependencies: ReminderDependencies) {
    const { channel, storage, clock } = dependencies;
    this.channels = { system: channel, inApp: new MemoryReminderChannel(clock) };
    this.firedLog = new FiredReminderLog(storage);
    this.reconciler = new ReminderReconciler(this.channels, this.firedLog, clock);
  }

  /** For as long as there are screens to show a card or act on a tap. Returns the way to stop. */
  listen(): () => void {
    const { system, inApp } = this.channels;
    const stops = [system.onFire(this.show), inApp.onFire(this.show), system.onResponse(this.respond)];
    return () => stops.forEach(stop => stop());
  }

  setAppOpen(isAppOpen: boolean): Promise<void> {
    this.state.setState({ isAppOpen });
    // The user may be back from allowing exact alarms, which only new alarms gain from.
    this.mustRearm ||= isAppOpen;
    return this.reconcile();
  }

  /** One pass runs at a time, and calls made meanwhile share the next. Never rejects: a failure shows in the state. */
  reconcile(): Promise<void> {
    this.queued ??= this.running = this.running.then(() => {
      this.queued = undefined;
      return this.runPass();
    });
    return this.queued;
  }

  /** Gives the waiting response to one caller only. */
  takeResponse(): ReminderResponse | null {
    const { response } = this.state.getState();
    if (response) this.state.setState({ response: null });
    return response;
  }

  dismiss(reminders: readonly Reminder[]): void {
    for (const reminder of reminders) {
      this.firedLog.noteFired(reminder);
      this.dismissed.add(reminder.occasion);
    }
    this.refreshCards();
    void this.reconcile();
  }

  /** Resolves with whether notifications are now allowed. */
  async requestPermission(): Promise<boolean> {
    await this.channels.system.requestPermission();
    await this.reconcile();
    await this.prefer({ wasAsked: true });
    return this.state.getState().permission === 'granted';
  }

  async prefer(change: Partial<Preferences>): Promise<void> {
    this.state.setState(change);
    const { isSwitchedOn, isClosingOn, wasAsked } = this.state.getState();
    const preferences: Preferences = { isSwitchedOn, isClosingOn, wasAsked };
    await Promise.all([this.reconcile(), this.dependencies.storage.set(PREFERENCES_KEY, JSON.stringify(preferences))]);
  }

  /** Resolves with how the test reminder will show, going by the permission as it is now. */
  async sendTest(): Promise<'notification' | 'inApp' | 'failed'> {
    this.testAt = this.dependencies.clock.now() + TEST_DELAY_SECONDS * 1_000;
    await this.reconcile();
    if (this.state.getState().hasFailed) return 'failed';
    return this.usesSystem() ? 'notification' : 'inApp';
  }

  private readonly respond = (response: ReminderResponse): void => {
    this.state.setState({ response });
    this.dismiss([response.reminder]);
  };

  private readonly show = (reminder: Reminder): void => {
    this.firedLog.noteFired(reminder);
    const others = this.state.getState().cards.filter(({ id }) => id !== reminder.id);
    this.refreshCards([...others, reminder]);
    void this.reconcile();
  };

  private usesSystem(): boolean {
    const { permission, isSwitchedOn } = this.state.getState();
    return permission === 'granted' && isSwitchedOn;
  }

  /** Words each card from the records as they are now, and drops those with nothing left to say. */
  private refreshCards(cards = this.state.getState().cards): void {
    const localRecords = this.dependencies.readLocalRecords();
    const now = this.dependencies.clock.now();
    const refreshed = cards.flatMap(card => {
      if (localRecords === null || this.dismissed.has(card.occasion)) return [];
      if (!localRecords || card.kind === 'test') return [card];
      const subject = currentSubject(card, localRecords, now);
      if (!subject) return [];
      const wording = wordingOf(subject, this.usesSystem());
      return [wording.title === card.title && wording.text === card.text ? card : { ...card, ...wording }];
    });
    this.state.setState({ cards: shallow(refreshed, cards) ? cards : refreshed });
  }

  private readonly readInput = (): ReconcileInput | undefined => {
    const localRecords = this.dependencies.readLocalRecords();
    if (localRecords === undefined) return undefined;
    const { isSwitchedOn, isClosingOn, isAppOpen } = this.state.getState();
    const { mustRearm: rearm, testAt, dismissed } = this;
    this.mustRearm = false;
    return { localRecords, isSwitchedOn, isClosingOn, isAppOpen, rearm, testAt, dismissed };
  };

  private async runPass(): Promise<void> {
    const { storage, clock, readLocalRecords } = this.dependencies;
    let recheckAt = clock.now() + RECHECK_MS;
    this.refreshCards();
    if (readLocalRecords() === null) this.takeResponse();
    try {
      if (!this.hasPreferences) this.state.setState(parseStored<Partial<Preferences>>(await storage.get(PREFERENCES_KEY), {}));
      this.hasPreferences = true;
      const outcome = await this.reconciler.reconcile(this.readInput);
      if (outcome) {
        const { permission, planned, refused } = outcome;
        const next = planned.find(({ at, kind }) => at > clock.now() && kind !== 'test');
        this.state.setState({ permission, nextAt: next?.at ?? null, hasFailed: refused.length > 0 });
        this.mustRearm ||= refused.length > 0;
        // An alarm that is late by then is shown without waiting for the system.
        recheckAt = Math.min(recheckAt, ...planned.map(({ at }) => at + RINGING_MS).filter(time => time > clock.now()));
      }
    } catch (error) {
      appLog.warn('Reminders could not be reconciled', error);
      this.mustRearm = true;
      this.state.setState({ hasFailed: true });
    }
    this.cancelRecheck?.();
    this.cancelRecheck = this.state.getState().isAppOpen ? clock.after(recheckAt - clock.now(), () => void this.reconcile()) : undefined;
  }
}
