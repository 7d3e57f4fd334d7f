import type { Clock } from '../../utils/Clock';

// A timer stops while the device sleeps, ignores a change of the clock, and overflows after 24 days. So wait a minute at a time.
const WAIT_MS = 60_000;

/** Calls once the clock shows that time. Returns the way to cancel it. */
export function runAt(clock: Clock, time: number, call: () => void): () => void {
  const wait = (): (() => void) =>
    clock.after(Math.min(time - clock.now(), WAIT_MS), () => (clock.now() < time ? (cancel = wait()) : call()));
  let cancel = wait();
  return () => cancel();
}
