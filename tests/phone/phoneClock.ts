// One clock for the app, the phone's alarms and the server. It runs in real time, and a test can move it forward.
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { AppState } from 'react-native';
import type { Clock } from '../../utils/Clock';
import { shiftedDate } from './shiftedDate';

const LONGEST_TIMER = 2 ** 31 - 1;
const RealDate = Date;
const SHIFT_FILE = join(tmpdir(), `tile-sales-clock-${process.pid}`);

interface Timer {
  dueAt: number;
  isApps: boolean;
  fire(): void;
  cancel(): void;
}

const timers = new Set<Timer>();
let shiftMs = 0;

function setShift(ms: number): void {
  shiftMs = ms;
  globalThis.Date = ms ? shiftedDate(RealDate, () => shiftMs) : RealDate;
  // Renamed into place, so that the server never reads it half written.
  writeFileSync(`${SHIFT_FILE}.new`, String(ms));
  renameSync(`${SHIFT_FILE}.new`, SHIFT_FILE);
}

/** Settings that put a server process on this clock. */
export function serverClockSettings(): Record<string, string> {
  setShift(shiftMs);
  return { CLOCK_SHIFT_FILE: SHIFT_FILE, NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, 'shiftedDate.js'))}` };
}

const clockFor = (isApps: boolean): Clock => ({
  now: () => Date.now(),
  after(delayMs, task) {
    const cancel = () => (clearTimeout(handle), void timers.delete(timer));
    const timer = { dueAt: Date.now() + delayMs, isApps, cancel, fire: () => (cancel(), task()) };
    // An alarm for tomorrow must not keep Jest from ending.
    const handle = setTimeout(timer.fire, Math.min(delayMs, LONGEST_TIMER)).unref();
    timers.add(timer);
    return cancel;
  },
});

export const appClock = clockFor(true);
export const alarmClock = clockFor(false);

/** Rings each alarm at its time. The app's own timers fire only while it is in view, since a phone freezes them otherwise. */
export async function passTimeTo(moment: Date | number): Promise<void> {
  const moveTo = (time: number) => setShift(shiftMs + Math.max(0, time - Date.now()));
  for (;;) {
    const due = [...timers].filter(({ dueAt, isApps }) => dueAt <= +moment && (!isApps || AppState.currentState === 'active'));
    const [next] = due.sort((a, b) => a.dueAt - b.dueAt);
    if (!next) return moveTo(+moment);
    moveTo(next.dueAt);
    next.fire();
    await nextTurn();
  }
}

export const passTime = (ms: number): Promise<void> => passTimeTo(Date.now() + ms);

beforeEach(() => void (shiftMs && setShift(0)));
afterAll(() => {
  timers.forEach(timer => timer.cancel());
  rmSync(SHIFT_FILE, { force: true });
});
