import { AFTER_PAINT_MS, type Clock } from '../../utils/Clock';
import { Unreachable } from '../../utils/failures';
import type { ReportSyncState } from './SyncProgressState';

const POLL_MS = 60_000;
const FIRST_RETRY_MS = 1_000;
const SLOW_MS = 1_000;

/** Decides when to sync: one run at a time, every minute, and sooner, backing off, after a failure. */
export class SyncSchedule {
  private running: Promise<unknown> = Promise.resolve();
  private upcoming: Promise<Error | null> | null = null;
  private failures = 0;
  private isStarted = false;
  private cancelTimer = (): void => undefined;

  constructor(
    private readonly syncOnce: () => Promise<void>,
    private readonly clock: Clock,
    private readonly report: ReportSyncState
  ) {}

  start(): void {
    this.isStarted = true;
    this.request();
  }

  stop(): void {
    this.isStarted = false;
    this.cancelTimer();
  }

  request(): void {
    void this.run();
  }

  requestAfterPaint(): void {
    this.clock.after(AFTER_PAINT_MS, () => this.request());
  }

  /** Resolves, with its failure or null, after a run that began after this call. */
  run(): Promise<Error | null> {
    this.upcoming ??= this.running.then(() => {
      this.upcoming = null;
      return this.isStarted ? (this.running = this.attempt()) : new Unreachable();
    });
    return this.upcoming;
  }

  runVisibly(): Promise<Error | null> {
    if (this.isStarted) this.report({ syncing: true });
    return this.run();
  }

  connectivityChanged(connected: boolean): void {
    this.failures = 0;
    if (connected) this.request();
    else this.report({ online: false });
  }

  private async attempt(): Promise<Error | null> {
    this.cancelTimer();
    this.cancelTimer = this.clock.after(SLOW_MS, () => this.report({ syncing: true }));
    const error = await this.syncOnce().then(
      () => null,
      (failure: unknown) => failure as Error
    );
    this.cancelTimer();
    if (!this.isStarted) return error;
    this.report({ syncing: false, error, online: !(error instanceof Unreachable), ...(!error && { progress: null }) });
    const delay = error ? Math.min(POLL_MS, FIRST_RETRY_MS * 2 ** this.failures) : POLL_MS;
    this.failures = error ? this.failures + 1 : 0;
    this.cancelTimer = this.clock.after(delay, () => this.request());
    return error;
  }
}
