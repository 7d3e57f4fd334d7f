// Judges a simulated month from what the device knew and what the user saw. It shares no code with the planner.
import { TZDate } from '@date-fns/tz';
import type { Alert } from './TestPhone';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
/** Sixty, less seven mornings, seven closings and the notice that some did not fit. */
const SURE_ROOM = 45;
const DAILY_KINDS = ['morning', 'closing'] as const;
type DailyKind = (typeof DAILY_KINDS)[number];

export interface Task {
  id: string;
  customerId: string;
  assignedUserId: string;
  status: string;
  channel: string;
  dueAt: string;
}

export interface Hours {
  closesAt: string;
  closedDays: number[];
  closedDates: string[];
}

/** A stretch of time in which nothing was done to the phone. */
export interface Period {
  start: number;
  /** When the app last ran, and what it knew then. */
  ranAt: number;
  zone: string;
  userId: string | null;
  tasks: readonly Task[];
  hours: Hours;
  isClosingOn: boolean;
  isAppOpen: boolean;
  /** Refused or switched off when the app last ran. */
  isInAppOnly: boolean;
  /** Allowed and switched on when the app last ran, and neither withdrawn nor force-stopped since. */
  canSystemFire: boolean;
  alerts: Alert[];
}

interface Expected {
  occasion: string;
  /** When it should fire. */
  time: number;
  /** The app was closed, and it was not among the soonest. */
  mayNotFit?: boolean;
  isDaily?: boolean;
  isStillExpectedIn: (later: Period) => boolean;
}

const two = (number: number) => String(number).padStart(2, '0');
const dueTimes = new WeakMap<Task, number>();
const due = (task: Task) => dueTimes.get(task) ?? dueTimes.set(task, Date.parse(task.dueAt)).get(task);
const ownPending = ({ tasks, userId }: Period) => tasks.filter(task => task.status === 'pending' && task.assignedUserId === userId);

const remembered = new Map<string, unknown>();
const remember = <Value>(key: string, work: () => Value): Value => (remembered.get(key) ?? remembered.set(key, work()).get(key)) as Value;

function dayIn(zone: string, moment: number, daysAhead = 0) {
  const [year, month, date] = remember(`${zone}/${Math.floor(moment / (15 * MINUTE))}`, () => {
    const now = new TZDate(moment, zone);
    return [now.getFullYear(), now.getMonth(), now.getDate()];
  });
  const day = new Date(Date.UTC(year, month, date + daysAhead));
  const name = day.toISOString().slice(0, 10);
  const at = (clockTime: string) =>
    remember(`${zone}/${name}/${clockTime}`, () => +new TZDate(year, month, date + daysAhead, ...clockTime.split(':').map(Number), zone));
  return { name, weekday: day.getUTCDay(), at };
}

/** One day's morning or closing reminder: its time, the last moment at which a card may still bring it, and its count at a moment. */
function daily(kind: DailyKind, period: Period, day: ReturnType<typeof dayIn>) {
  const { userId, hours, isClosingOn } = period;
  const occasion = `${userId} ${kind} ${day.name}`;
  const midnight = day.at('00:00');
  const countBetween = (from: number, to: number) => ownPending(period).filter(task => due(task) >= from && due(task) < to).length;
  if (kind === 'morning') return { occasion, time: day.at('09:00'), until: Infinity, countAt: () => countBetween(0, midnight) };
  const isWanted = isClosingOn && !hours.closedDays.includes(day.weekday) && !hours.closedDates.includes(day.name);
  const until = day.at(hours.closesAt);
  const countAt = (moment: number) => (isWanted ? countBetween(midnight, Math.floor(moment / MINUTE) * MINUTE) : 0);
  return { occasion, time: until - HOUR, until, countAt };
}

/** The next seven of a kind after the app last ran. */
const dailyAhead = (kind: DailyKind, period: Period) =>
  [0, 1, 2, 3, 4, 5, 6, 7]
    .map(daysAhead => dayIn(period.zone, period.ranAt, daysAhead))
    .map(day => ({ day, ...daily(kind, period, day) }))
    .filter(({ time }) => time > period.ranAt)
    .slice(0, 7);

function expectedFollowUps(period: Period, end: number): Expected[] {
  const { start, ranAt, userId, isAppOpen } = period;
  const pending = ownPending(period).sort((a, b) => due(a) - due(b) || (a.id < b.id ? -1 : 1));
  const queue = pending.filter(task => due(task) - 15 * MINUTE > ranAt - MINUTE);
  return pending
    .filter(task => due(task) > start && due(task) - 15 * MINUTE < end && (start === ranAt || due(task) - 15 * MINUTE > start))
    .map(task => ({
      occasion: `${userId} ${task.id} ${task.dueAt}`,
      time: Math.max(start, Math.floor(due(task) / 1000) * 1000 - 15 * MINUTE),
      mayNotFit: !isAppOpen && queue.indexOf(task) >= SURE_ROOM,
      isStillExpectedIn: later => ownPending(later).some(({ id, dueAt }) => id === task.id && dueAt === task.dueAt),
    }));
}

const expectedDaily = (kind: DailyKind, period: Period, end: number): Expected[] =>
  dailyAhead(kind, period)
    .filter(({ time, countAt }) => time > period.start && time < end && countAt(time) > 0)
    .map(({ day, occasion, time }) => ({
      occasion,
      time,
      isDaily: true,
      isStillExpectedIn(later) {
        const then = daily(kind, later, day);
        return later.zone === period.zone && then.time === time && then.countAt(time) > 0;
      },
    }));

/** What an alert was for, or why it should not have come. */
function explain({ id, title, time, by }: Alert, period: Period): { kind?: string; occasion?: string; fault?: string } {
  const { zone, userId } = period;
  if (!userId) return { fault: 'came while signed out' };
  if (id === 'overflow') return {};
  const kind = DAILY_KINDS.find(each => id.startsWith(each));
  if (kind) {
    const { occasion, time: ownTime, until, countAt } = daily(kind, period, dayIn(zone, time));
    const latest = period.isInAppOnly && by === 'card' ? until : ownTime + HOUR;
    if (time < ownTime - 2_000 || time > latest) return { fault: `did not come at ${new Date(ownTime).toISOString()}` };
    // The system shows the words that it was given; a card counts afresh.
    const counts = [countAt(Math.max(time, ownTime)), ...(by === 'system' ? [countAt(ownTime)] : [])];
    return countAt(ownTime) > 0 && counts.includes(parseInt(title)) ? { kind, occasion } : { fault: `should have counted ${counts}` };
  }
  const task = ownPending(period).find(each => each.id === id);
  if (!task) return { fault: 'was for finished or reassigned work' };
  if (time < due(task) - 15 * MINUTE - 2_000 || time > due(task) + 45 * MINUTE) return { fault: `was mistimed for ${task.dueAt}` };
  const local = new TZDate(due(task), zone);
  if (!title.endsWith(`${two(local.getHours())}:${two(local.getMinutes())}`)) return { fault: 'gave the wrong clock time' };
  return { kind: 'followUp', occasion: `${userId} ${id} ${task.dueAt}` };
}

/** R4 and R12 where only cards can show: an opening brings today's reminder, if its time has passed. */
function missedAtOpening(periods: Period[], firedAt: Map<string, number>): string[] {
  const faults: string[] = [];
  // The app cannot tell whether the system showed these before the permission went.
  const leftWithSystem = new Map<string, number>();
  for (const period of periods.filter(({ start, ranAt, userId }) => start === ranAt && userId)) {
    const { start, zone, isAppOpen, isInAppOnly } = period;
    for (const [occasion, time] of leftWithSystem) if (time > start) leftWithSystem.delete(occasion);
    for (const kind of DAILY_KINDS) {
      if (!isInAppOnly) for (const { occasion, time } of dailyAhead(kind, period)) leftWithSystem.set(occasion, time);
      if (!isInAppOnly || !isAppOpen) continue;
      const { occasion, time, until, countAt } = daily(kind, period, dayIn(zone, start));
      const isExpected = time <= start && start < until && countAt(time) > 0 && !leftWithSystem.has(occasion);
      if (isExpected && !(firedAt.get(occasion) <= start))
        faults.push(`${occasion} was missed on opening at ${new Date(start).toISOString()}`);
    }
  }
  return faults;
}

/** `lateness` is how late this phone may ring an alarm while the app is closed. The last period only marks the end. */
export function judge(periods: Period[], lateness: number) {
  const faults: string[] = [];
  const alerts = { followUp: 0, morning: 0, closing: 0 };
  const firedAt = new Map<string, number>();
  const overflows: number[] = [];
  for (const period of periods) {
    for (const alert of period.alerts) {
      const { kind, occasion, fault } = explain(alert, period);
      const said = `"${alert.title}" (${alert.id}) at ${new Date(alert.time).toISOString()}`;
      if (fault) faults.push(`${said} ${fault}`);
      else if (!occasion) overflows.push(alert.time);
      else if (firedAt.has(occasion)) faults.push(`${said} was a repeat`);
      else {
        firedAt.set(occasion, alert.time);
        alerts[kind]++;
      }
    }
  }

  let expected = 0;
  // A daily reminder that passed while nothing could show is not expected again for someone who flies west.
  const lapsed = new Set<string>();
  periods.slice(0, -1).forEach((period, index) => {
    const end = periods[index + 1].start;
    const all = [...expectedFollowUps(period, end), ...DAILY_KINDS.flatMap(kind => expectedDaily(kind, period, end))];
    for (const { occasion, time, isDaily, mayNotFit, isStillExpectedIn } of all) {
      const canShow = period.isAppOpen || period.canSystemFire;
      if (!canShow && isDaily) lapsed.add(occasion);
      if (!canShow || lapsed.has(occasion)) continue;
      const deadline = time + (period.isAppOpen && time + 11_000 < end ? 11_000 : Math.max(lateness, 11_000));
      expected++;
      if (firedAt.get(occasion) <= deadline) continue;
      if (mayNotFit && overflows.some(overflow => overflow >= period.ranAt && overflow <= deadline)) continue;
      const beforeDeadline = periods.slice(index + 1).filter(later => later.start <= deadline);
      // A late alarm lapses too, if the permission went before it rang.
      if (isDaily && beforeDeadline.some(later => later.start > time && !later.canSystemFire)) lapsed.add(occasion);
      const excuses = (later: Period) => mayNotFit || !later.canSystemFire || later.userId !== period.userId || !isStillExpectedIn(later);
      if (beforeDeadline.some(excuses) || deadline >= periods.at(-1).start) continue;
      faults.push(`${occasion} was missed at ${new Date(time).toISOString()}`);
    }
  });
  return { faults: [...faults, ...missedAtOpening(periods, firedAt)], alerts, expected };
}
