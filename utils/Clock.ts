export interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(delayMs: number, call: () => void): () => void;
}

/** Long enough for the screen to show the user’s own save before the work that follows from it. */
export const AFTER_PAINT_MS = 150;

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, call) {
    const timer = setTimeout(call, delayMs);
    return () => clearTimeout(timer);
  },
};
