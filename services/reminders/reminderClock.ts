export interface ReminderClock {
  now(): number;
  /** Runs the task once the time has come. Returns the way to call it off. */
  at(time: number, task: () => void): () => void;
}

// A timer stops while the device sleeps, ignores a change of the clock, and overflows after 24 days. So wait in short steps.
const STEP_MS = 30_000;

export const wallClock: ReminderClock = {
  now: () => Date.now(),
  at(time, task) {
    const step = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => (Date.now() < time ? (timer = step()) : task()), Math.min(time - Date.now(), STEP_MS));
    let timer = step();
    return () => clearTimeout(timer);
  },
};
