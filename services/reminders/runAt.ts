import type { Clock } from '../../utils/Clock';

// A timer stops while the device sleeps, ignores a change of the clock, and overflows after 24 days. So wait in steps.
const STEP_MS = 60_000;

/** Calls once the clock shows that time. Returns the way to call it off. */
export function runAt(clock: Clock, time: number, call: () => void): () => void {
  const step = (): (() => void) =>
    clock.after(Math.min(time - clock.now(), STEP_MS), () => (clock.now() < time ? (callOff = step()) : call()));
  let callOff = step();
  return () => callOff();
}
