import type { CompletionAnswer, WriteAnswer } from '../../domain/answers';
import { LIMITS } from '../../domain/limits';
import type { AnyRecord } from '../../domain/RecordEditor';
import { definitionOf, requestBodyOf } from '../../domain/writes';
import type { RequestFunction } from '../../repositories/api/callServer';
import { Refusal, Unreachable } from '../../utils/failures';
import { isAuthFailure } from '../session/AuthorizedClient';
import type { SyncNotice } from '../sync/notices';
import type { QueuedWrite } from './QueuedWrite';
import { callFor } from './QueuedWrite';
import { sortQueue } from './sortQueue';
import type { WriteQueue } from './WriteQueue';

type Answer = WriteAnswer<AnyRecord> & Partial<Pick<CompletionAnswer, 'next' | 'earlierSuccessor'>>;

/** A write that crashes the server this many times running is set aside, so that it cannot stop the rest for ever. */
const CRASHES_ALLOWED = 5;
const TRY_AGAIN_STATUSES = [408, 429];

const SHORTEST_RUN = 4;
/** Small enough to get through on a weak signal before the time-out. */
const RUN_CHARACTERS = 32_000;

/** The first writes, if enough of them can travel together. A patch whose version comes from an earlier answer cannot. */
function runAtStart(waiting: readonly QueuedWrite[]): QueuedWrite[] {
  const first = waiting.slice(0, LIMITS.writesInRun);
  let room = RUN_CHARACTERS;
  const end = first.findIndex(
    ({ write, seenVersion }) => (write.action === 'patch' && !seenVersion) || (room -= JSON.stringify(write).length) < 0
  );
  const run = end < 0 ? first : first.slice(0, end);
  return run.length < SHORTEST_RUN ? [] : run;
}

/** Sends queued writes, in order. */
export class WriteSender {
  /** Each record's `updatedAt` after this user's last write to it, so that their next one raises no conflict. */
  private readonly ownVersions = new Map<string, string>();
  private crashes = { key: '', count: 0 };

  constructor(
    private readonly queue: WriteQueue,
    private readonly request: RequestFunction,
    private readonly notify: (notice: SyncNotice) => void
  ) {}

  /** Stops, and rejects, at the first write that gets no verdict. */
  async deliver(): Promise<void> {
    const delivered = new Set<string>();
    const waiting = (): QueuedWrite[] => sortQueue(this.queue.entries).moving.filter(each => !each.delivered && !delivered.has(each.key));
    try {
      let rest = waiting();
      const settle = (count: number): void => rest.splice(0, count).forEach(({ key }) => delivered.add(key));
      for (let [first] = rest; first; [first] = rest) {
        const run = runAtStart(rest);
        if (run.length) {
          const done = await this.sendRun(run);
          settle(done);
          // What stopped a run is sent by itself, to learn why.
          first = run[done];
        }
        if (!first) continue;
        if (await this.send(first)) settle(1);
        else rest = waiting();
      }
    } finally {
      if (delivered.size) await this.queue.mark(entry => (delivered.has(entry.key) ? { ...entry, delivered: true } : entry));
    }
  }

  /** Resolves to how many succeeded. */
  private async sendRun(run: QueuedWrite[]): Promise<number> {
    const writes = run.map(entry => callFor(entry, entry.seenVersion));
    const answer = await this.request<{ answers?: Answer[] } | null>({ method: 'POST', path: '/sync/writes', body: { writes } }).catch(
      (error: unknown) => {
        if (error instanceof Refusal && !isAuthFailure(error)) return { answers: [] };
        throw error;
      }
    );
    const answers = answer?.answers;
    if (!answers) throw new Unreachable();
    const done = run.slice(0, answers.length);
    done.forEach((entry, index) => this.hear(entry, answers[index] ?? null));
    return done.length;
  }

  private async send(entry: QueuedWrite): Promise<boolean> {
    const { key, write, subject } = entry;
    try {
      const call = callFor(entry, entry.seenVersion ?? this.ownVersions.get(write.id));
      this.hear(entry, await this.request<Answer | null>(call));
      return true;
    } catch (error) {
      if (!(error instanceof Refusal && this.isVerdict(error, key))) throw error;
      if (write.action === 'delete' && error.status === 404) return true;
      const refusal = { status: error.status, answer: error.answer };
      await this.queue.mark(each => (each.key === key ? { ...each, refusal } : each));
      this.notify({ about: 'refusal', subject });
      return false;
    }
  }

  private isVerdict(refusal: Refusal, key: string): boolean {
    if (refusal.status !== 500) return refusal.status < 500 && !TRY_AGAIN_STATUSES.includes(refusal.status) && !isAuthFailure(refusal);
    this.crashes = { key, count: this.crashes.key === key ? this.crashes.count + 1 : 1 };
    return this.crashes.count >= CRASHES_ALLOWED;
  }

  private hear({ write, subject }: QueuedWrite, answer: Answer | null): void {
    if (!answer?.item) throw new Unreachable();
    if (definitionOf(write).affectsOthers(requestBodyOf(write))) this.ownVersions.clear();
    for (const record of [answer.item, answer.next]) if (record) this.ownVersions.set(record.id, record.updatedAt);
    if (!answer.conflict) return;
    if (write.action === 'complete') this.notify({ about: 'secondCompletion', subject, earlierSuccessor: answer.earlierSuccessor ?? null });
    else this.notify({ about: 'conflict', kind: write.kind, subject });
  }
}
