import EventEmitter from 'eventemitter3';
import type { Clock } from '../../utils/Clock';
import type { Reminder, ReminderBody, ReminderChannel, ReminderPermission, ReminderResponse } from './ReminderChannel';
import { runAt } from './runAt';

/** Shows a reminder outside the app. */
export interface ReminderDisplay {
  permission(): ReminderPermission;
  requestPermission(): Promise<void>;
  /** Returns the way to take it down. */
  show(reminder: Reminder, onTap: () => void): () => void;
}

interface Entry {
  reminder: Reminder;
  end?: () => void;
}

/** Fires while the app runs, and forgets everything when it ends. With no display, its reminders show only inside the app. */
export class MemoryReminderChannel implements ReminderChannel {
  readonly outlivesApp = false;
  private readonly events = new EventEmitter<{ fire: [Reminder]; response: [ReminderResponse] }>();
  private readonly timed = new Map<string, Entry>();
  private readonly tray = new Map<string, Entry>();

  constructor(
    private readonly clock: Clock,
    private readonly display?: ReminderDisplay
  ) {}

  async schedule(id: string, at: number, body: ReminderBody): Promise<void> {
    const reminder = { ...body, id, at };
    remove(this.timed, id);
    if (at <= this.clock.now()) this.fire(reminder);
    else this.timed.set(id, { reminder, end: runAt(this.clock, at, () => this.fire(reminder)) });
  }

  async cancel(id: string): Promise<void> {
    remove(this.timed, id);
    remove(this.tray, id);
  }

  async permission(): Promise<ReminderPermission> {
    return this.display?.permission() ?? 'denied';
  }

  async requestPermission(): Promise<void> {
    await this.display?.requestPermission();
  }

  async waiting(): Promise<Reminder[]> {
    return [...this.timed.values()].map(entry => entry.reminder);
  }

  async inTray(): Promise<Reminder[]> {
    return [...this.tray.values()].map(entry => entry.reminder);
  }

  onFire(listener: (reminder: Reminder) => void): () => void {
    this.events.on('fire', listener);
    return () => this.events.off('fire', listener);
  }

  onResponse(listener: (response: ReminderResponse) => void): () => void {
    this.events.on('response', listener);
    return () => this.events.off('response', listener);
  }

  private fire(reminder: Reminder): void {
    this.timed.delete(reminder.id);
    remove(this.tray, reminder.id);
    if (this.display?.permission() === 'granted') {
      const end = this.display.show(reminder, () => this.events.emit('response', { reminder, action: 'open' }));
      this.tray.set(reminder.id, { reminder, end });
    }
    this.events.emit('fire', reminder);
  }
}

function remove(entries: Map<string, Entry>, id: string): void {
  entries.get(id)?.end?.();
  entries.delete(id);
}
