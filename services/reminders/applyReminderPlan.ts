import { RINGING_MS } from '../../domain/reminders/timings';
import type { Reminder, ReminderChannel } from './ReminderChannel';

interface ChannelPlan {
  wanted: readonly Reminder[];
  /** What the channel says is waiting. */
  held: readonly Reminder[];
  /** What should leave the tray. */
  stale: readonly Reminder[];
  now: number;
  /** Distrusts `held`: a force-stop on Android cancels the alarms but leaves them listed. */
  rearm: boolean;
}

const isSame = (a: Reminder, b: Reminder | undefined): boolean =>
  a.occasion === b?.occasion && a.at === b.at && a.title === b.title && a.text === b.text;

/** Makes the channel hold what is wanted, with as few calls as it can. Answers the reminders that the channel refused. */
export async function applyReminderPlan(channel: ReminderChannel, { wanted, held, stale, now, rearm }: ChannelPlan): Promise<Reminder[]> {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const withdrawnIds = new Set([...stale, ...held.filter(({ id }) => !wantedIds.has(id))].map(({ id }) => id));
  const heldById = new Map(held.filter(({ id }) => !withdrawnIds.has(id)).map(reminder => [reminder.id, reminder]));
  const isAlreadySet = (reminder: Reminder): boolean =>
    isSame(reminder, heldById.get(reminder.id)) && (Math.abs(reminder.at - now) < RINGING_MS || (reminder.at > now && !rearm));

  const refused: Reminder[] = [];
  const schedule = (reminder: Reminder): Promise<unknown> => {
    const { id, at, ...body } = reminder;
    return channel.schedule(id, at, body).catch(() => refused.push(reminder));
  };
  // Room is made before it is taken, so the system never holds more than the plan allows.
  await Promise.all([...withdrawnIds].map(id => channel.cancel(id)));
  const missing = wanted.filter(reminder => !isAlreadySet(reminder));
  await Promise.all(missing.filter(({ at }) => at <= now).map(schedule));
  await Promise.all(missing.filter(({ at }) => at > now).map(schedule));
  return refused;
}
