import type { ReminderKind } from '../../domain/reminders/occasions';

/** A channel may fire a time this close at once: it could pass on its way to the system, where Android would drop it and iOS refuse it. */
export const TOO_CLOSE_MS = 1_000;

/** `askable` is not granted, but the system would still show its prompt. */
export type ReminderPermission = 'granted' | 'askable' | 'denied';

export const CONTACT_ACTIONS = ['call', 'message'] as const;
export type ContactAction = (typeof CONTACT_ACTIONS)[number];

/** `open` is a tap on the reminder itself. */
export type ReminderAction = 'open' | 'done' | ContactAction | 'inOneHour';

export interface ReminderBody {
  kind: ReminderKind;
  occasion: string;
  title: string;
  text: string;
  /** Which contact button a follow-up's reminder has. */
  contact?: ContactAction;
}

export interface Reminder extends ReminderBody {
  /** The follow-up's id, or a name for a reminder that is about no single one. */
  id: string;
  /** Epoch milliseconds. */
  at: number;
}

export interface ReminderResponse {
  reminder: Reminder;
  action: ReminderAction;
}

/** Somewhere to leave reminders until their time. Only the reconciler schedules and cancels. */
export interface ReminderChannel {
  /** Whether what waits here fires with the app closed, when `onFire` cannot tell of it. */
  readonly outlivesApp: boolean;
  /** Replaces what waits under this id. A time that has passed fires at once. */
  schedule(followUpId: string, at: number, body: ReminderBody): Promise<void>;
  /** Withdraws it, waiting or in the tray. */
  cancel(followUpId: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  waiting(): Promise<Reminder[]>;
  inTray(): Promise<Reminder[]>;
  /** Hears reminders that fire while the app is open. Returns the way to stop. */
  onFire(listener: (reminder: Reminder) => void): () => void;
  /** Hears each tap or button once, the one that started the app included. Returns the way to stop. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}
