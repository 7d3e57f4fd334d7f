// Judges a simulated month from what the device knew and what the user saw. It shares no code with the planner.
import { TZDate } from '@date-fns/tz';
import type { Alert } from './TestPhone';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
/** Sixty, less seven mornings and the notice that some did not fit. */
const SURE_ROOM = 52;

export interface Task {
  id: string;
  customerId: string;
  assignedUserId: string;
  status: string;
  channel: string;
  dueAt: string;
}

/** A stretch of time in which nothing was done to the phone. */
export interface Period {
  start: number;
  /** When the app last ran, and what it knew then. */
  ranAt: number;
  zone: string;
  userId: string | null;
  tasks: readonly Task[];
  isAppOpen: boolean;
  /** Allowed and switched on when the app last ran, and neither withdrawn nor force-stopped since. */
  canSystemFire: boolean;
  alerts: Alert[];
}

interface Debt {
  occasion: string;
  /** When it should fire. */
  time: number;
  /** The app was closed, and it was not among the soonest. */
  mayNotFit?: boolean;
  isMorning?: boolean;
  isStillOwedIn: (later: Period) => boolean;
}

const two = (number: number) => String(number).padStart(2, '0');
const dueTimes = new WeakMap<Task, number>();
const due = (task: Task) => dueTimes.get(task) ?? dueTimes.set(task, Date.parse(task.dueAt)).get(task);
const ownPending = ({ tasks, userId }: Period) => tasks.filter(task => task.status === 'pending' && task.assignedUserId === userId);

const days = new Map<string, { name: string; midnight: number; nine: number }>();
function dayIn(zone: string, moment: number, daysAhead = 0) {
  const key = `${zone}/${Math.floor(moment / (15 * MINUTE))}/${daysAhead}`;
  if (!days.has(key)) {
    const now = new TZDate(moment, zone);
    const at = (hour: number) => new TZDate(now.getFullYear(), now.getMonth(), now.getDate() + daysAhead, hour, 0, zone);
    days.set(key, { name: at(9).toDateString(), midnight: +at(0), nine: +at(9) });
  }
  return days.get(key);
}

function debtsOf(period: Period, end: number): Debt[] {
  const { start, ranAt, zone, userId, isAppOpen } = period;
  const pending = ownPending(period).sort((a, b) => due(a) - due(b) || (a.id < b.id ? -1 : 1));
  const queue = pending.filter(task => due(task) - 15 * MINUTE > ranAt - MINUTE);
  const debts = pending
    .filter(task => due(task) > start && due(task) - 15 * MINUTE < end && (start === ranAt || due(task) - 15 * MINUTE > start))
    .map(task => ({
      occasion: `${userId} ${task.id} ${task.dueAt}`,
      time: Math.max(start, Math.floor(due(task) / 1000) * 1000 - 15 * MINUTE),
      mayNotFit: !isAppOpen && queue.indexOf(task) >= SURE_ROOM,
      isStillOwedIn: later => ownPending(later).some(({ id, dueAt }) => id === task.id && dueAt === task.dueAt),
    }));
  const mornings = [0, 1, 2, 3, 4, 5, 6, 7].map(daysAhead => dayIn(zone, ranAt, daysAhead)).filter(day => day.nine > ranAt);
  for (const { name, midnight, nine } of mornings.slice(0, 7)) {
    const isStillOwedIn = (later: Period) => later.zone === zone && ownPending(later).some(task => due(task) < midnight);
    if (nine > start && nine < end && isStillOwedIn(period))
      debts.push({ occasion: `${userId} ${name}`, time: nine, isMorning: true, isStillOwedIn });
  }
  return debts;
}

/** What an alert was for, or why it should not have come. */
function explain({ id, title, time }: Alert, period: Period): { occasion?: string; fault?: string } {
  const { zone, userId } = period;
  if (!userId) return { fault: 'came while signed out' };
  if (id === 'overflow') return {};
  if (id.startsWith('morning')) {
    const { name, midnight, nine } = dayIn(zone, time);
    const overdue = ownPending(period).filter(task => due(task) < midnight).length;
    if (time < nine || time > nine + HOUR) return { fault: 'did not come at 09:00' };
    return overdue > 0 && parseInt(title) === overdue ? { occasion: `${userId} ${name}` } : { fault: `should have counted ${overdue}` };
  }
  const task = ownPending(period).find(each => each.id === id);
  if (!task) return { fault: 'was for finished or reassigned work' };
  if (time < due(task) - 15 * MINUTE - 2_000 || time > due(task) + 45 * MINUTE) return { fault: `was mistimed for ${task.dueAt}` };
  const local = new TZDate(due(task), zone);
  if (!title.endsWith(`${two(local.getHours())}:${two(local.getMinutes())}`)) return { fault: 'gave the wrong clock time' };
  return { occasion: `${userId} ${id} ${task.dueAt}` };
}

/** `lateness` is how late this phone may ring an alarm while the app is closed. The last period only marks the end. */
export function judge(periods: Period[], lateness: number): { faults: string[]; alerts: number; debts: number } {
  const faults: string[] = [];
  const firedAt = new Map<string, number>();
  const overflows: number[] = [];
  for (const period of periods) {
    for (const alert of period.alerts) {
      const { occasion, fault } = explain(alert, period);
      const said = `"${alert.title}" (${alert.id}) at ${new Date(alert.time).toISOString()}`;
      if (fault) faults.push(`${said} ${fault}`);
      else if (!occasion) overflows.push(alert.time);
      else if (firedAt.has(occasion)) faults.push(`${said} was a repeat`);
      else firedAt.set(occasion, alert.time);
    }
  }

  let debts = 0;
  // A morning that passed while nothing could show is not owed again to someone who flies west.
  const lapsedMornings = new Set<string>();
  periods.slice(0, -1).forEach((period, index) => {
    const end = periods[index + 1].start;
    for (const { occasion, time, isMorning, mayNotFit, isStillOwedIn } of debtsOf(period, end)) {
      const canShow = period.isAppOpen || period.canSystemFire;
      if (!canShow && isMorning) lapsedMornings.add(occasion);
      if (!canShow || lapsedMornings.has(occasion)) continue;
      const deadline = time + (period.isAppOpen && time + 11_000 < end ? 11_000 : Math.max(lateness, 11_000));
      debts++;
      if (firedAt.get(occasion) <= deadline) continue;
      if (mayNotFit && overflows.some(overflow => overflow >= period.ranAt && overflow <= deadline)) continue;
      const beforeDeadline = periods.slice(index + 1).filter(later => later.start <= deadline);
      const excuses = (later: Period) => mayNotFit || !later.canSystemFire || later.userId !== period.userId || !isStillOwedIn(later);
      if (beforeDeadline.some(excuses) || deadline >= periods.at(-1).start) continue;
      faults.push(`${occasion} was missed at ${new Date(time).toISOString()}`);
    }
  });
  return { faults, alerts: firedAt.size, debts };
}
