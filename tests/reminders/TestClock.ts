import type { ReminderClock } from '../../services/reminders/reminderClock';

/** Lets every promise that can settle do so. */
export const settle = (): Promise<void> => new Promise(resolve => setImmediate(resolve));

export class TestClock implements ReminderClock {
  private time: number;
  private readonly timers = new Set<{ time: number; task: () => void }>();

  constructor(start: Date | number) {
    this.time = +start;
  }

  readonly now = (): number => this.time;

  at(time: number, task: () => void): () => void {
    const timer = { time, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async advanceTo(moment: Date | number): Promise<void> {
    for (;;) {
      await settle();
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
