import type { Clock } from '../../utils/Clock';

export const flushPromises = (): Promise<void> => new Promise(resolve => setImmediate(resolve));

export class TestClock implements Clock {
  private time: number;
  private readonly timers = new Set<{ time: number; task: () => void }>();

  constructor(start: Date | number) {
    this.time = +start;
  }

  readonly now = (): number => this.time;

  after(delayMs: number, task: () => void): () => void {
    const timer = { time: this.time + delayMs, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async advanceTo(moment: Date | number): Promise<void> {
    for (;;) {
      await flushPromises();
      let next;
      for (const timer of this.timers) if (timer.time <= +moment && (!next || timer.time < next.time)) next = timer;
      if (!next) break;
      this.timers.delete(next);
      this.time = Math.max(this.time, next.time);
      next.task();
    }
    this.time = Math.max(this.time, +moment);
  }

  advanceBy(milliseconds: number): Promise<void> {
    return this.advanceTo(this.time + milliseconds);
  }
}
