import { Refusal } from '../../domain/Refusal';
import { idsMadeBy, idsNeededBy } from '../../domain/writes';
import type { RequestFunction } from '../../repositories/api/callServer';
import { Unreachable } from '../../utils/failures';
import { isAuthFailure } from '../session/AuthorizedClient';
import { noticesOfAnswer, notDeletedNotice } from '../notices/writeNotices';
import type { NoticeStore } from '../notices/NoticeStore';
import { resolvedByLaterSaves } from './obsoleteRefusals';
import type { RecordVersionTracker } from './RecordVersionTracker';
import { callFor, type AnyWriteAnswer, type QueuedWrite } from './QueuedWrite';
import { partitionQueue } from './partitionQueue';
import { fallbackWrites } from './fallbackWrites';
import type { WriteQueue } from './WriteQueue';
import { nextBulkWrites } from './bulkWrites';

/** After this many 500s running, other customers' writes go ahead of a write. It is still tried at every sync. */
const FAULTS_BEFORE_OVERTAKING = 5;
const TRY_AGAIN_STATUSES = [408, 429];

/** A refusal of the write itself, which waiting would not change. */
const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && !TRY_AGAIN_STATUSES.includes(error.status) && !isAuthFailure(error);

/** Leaves out the overtaken writes, and all that must stay behind them. */
function withoutOvertaken(waiting: QueuedWrite[], overtakenKeys: ReadonlyMap<string, unknown>): QueuedWrite[] {
  const blockedIds = new Set<string | undefined>();
  return waiting.filter(({ key, write, customer }) => {
    const ownIds = [write.id, ...(customer ? [customer.id] : [])];
    const isBlocked = overtakenKeys.has(key) || (blockedIds.size > 0 && [...ownIds, ...idsNeededBy(write)].some(id => blockedIds.has(id)));
    if (isBlocked) for (const id of [...ownIds, ...idsMadeBy(write)]) blockedIds.add(id);
    return !isBlocked;
  });
}

/** Sends queued writes, in order. */
export class WriteSender {
  private readonly faultCounts = new Map<string, number>();

  constructor(
    private readonly queue: WriteQueue,
    private readonly request: RequestFunction,
    private readonly versions: RecordVersionTracker,
    private readonly notices: NoticeStore
  ) {}

  /** Stops, and rejects, at the first write that is neither stored nor refused for good. */
  async deliver(): Promise<void> {
    const delivered = new Set<string>();
    const overtaken = new Map<string, unknown>();
    const waiting = async (): Promise<QueuedWrite[]> => {
      await this.queue.replaceInMemoryFirst(resolvedByLaterSaves);
      const unsent = partitionQueue(this.queue.entries).sendable.filter(entry => !entry.delivered && !delivered.has(entry.key));
      return withoutOvertaken(unsent, overtaken);
    };
    let rest = await waiting();
    if (!rest.length) return;
    await this.versions.restore();
    const markSent = (count: number): void => rest.splice(0, count).forEach(({ key }) => delivered.add(key));
    try {
      while (rest.length) {
        const bulk = nextBulkWrites(rest);
        const sentCount = bulk.length && (await this.sendBulk(bulk));
        markSent(sentCount);
        // A bulk request stops at the first write that fails, without its error. Sending that one alone gets the error.
        const [first] = rest;
        if (!first || (bulk.length && sentCount === bulk.length)) continue;
        const isDone = await this.send(first).catch((error: unknown) => {
          if (!this.mayOvertake(first, error)) throw error;
          overtaken.set(first.key, error);
        });
        if (isDone) markSent(1);
        else rest = await waiting();
      }
    } finally {
      if (delivered.size) await this.storeProgress(delivered);
    }
    for (const fault of overtaken.values()) throw fault;
  }

  /** What the answers said is stored first: until a write is marked, a restart sends it again and gets the same answer. */
  private async storeProgress(delivered: ReadonlySet<string>): Promise<void> {
    await Promise.all([this.versions.store(this.queue.entries), this.notices.store()]);
    await this.queue.replaceInMemoryFirst(resolvedByLaterSaves);
    await this.queue.replaceInMemoryFirst(entries =>
      entries.filter(({ key }) => delivered.has(key)).map(entry => [entry, { ...entry, delivered: true }])
    );
  }

  private mayOvertake({ key }: QueuedWrite, error: unknown): boolean {
    if (!(error instanceof Refusal && error.status === 500)) return false;
    const count = (this.faultCounts.get(key) ?? 0) + 1;
    this.faultCounts.set(key, count);
    return count >= FAULTS_BEFORE_OVERTAKING;
  }

  /** Resolves to how many succeeded. */
  private async sendBulk(bulk: QueuedWrite[]): Promise<number> {
    const body = { writes: bulk.map(entry => callFor(entry, this.versions.versionFor(entry))) };
    const answer = await this.request<{ answers?: AnyWriteAnswer[] } | null>({ method: 'POST', path: '/sync/writes', body }).catch(
      (error: unknown) => {
        if (error instanceof Refusal && !isAuthFailure(error)) return { answers: [] };
        throw error;
      }
    );
    const answers = answer?.answers;
    if (!answers) throw new Unreachable();
    const sent = bulk.slice(0, answers.length);
    sent.forEach((entry, index) => this.notices.add(noticesOfAnswer(entry, this.accept(entry, answers[index]))));
    return sent.length;
  }

  /** Resolves to false if the write now needs attention. */
  private async send(entry: QueuedWrite): Promise<boolean> {
    const answer = await this.attempt(entry);
    if (!(answer instanceof Refusal)) this.notices.add(noticesOfAnswer(entry, answer));
    if (!(answer instanceof Refusal) || (await this.recover(entry, answer))) return true;
    const refusal = { status: answer.status, answer: answer.answer };
    await this.queue.replaceInMemoryFirst(entries =>
      entries.filter(({ key }) => key === entry.key).map(each => [each, { ...each, refusal }])
    );
    return false;
  }

  /** Deals with a refusal that leaves the user nothing to decide. */
  private async recover(entry: QueuedWrite, { status, answer: { code } }: Refusal): Promise<boolean> {
    if (entry.write.action === 'delete') {
      if (code === 'has_quotations') this.notices.add([notDeletedNotice(entry)]);
      return code === 'has_quotations' || status === 404;
    }
    // A substitute goes under the same key, so after a lost answer the original finds its key taken.
    if (status !== 404 && code !== 'key_reused') return false;
    for (const { write, noticesOf } of fallbackWrites(entry)) {
      const answer = await this.attempt({ ...entry, write });
      if (answer instanceof Refusal) continue;
      this.notices.add(noticesOf(answer));
      return true;
    }
    return false;
  }

  private attempt(entry: QueuedWrite): Promise<AnyWriteAnswer | Refusal> {
    return this.request<AnyWriteAnswer | null>(callFor(entry, this.versions.versionFor(entry))).then(
      answer => this.accept(entry, answer),
      (error: unknown) => (isFinal(error) ? error : Promise.reject(error))
    );
  }

  /** Makes sure that the answer is our server's, and notes the versions in it. */
  private accept(entry: QueuedWrite, answer: AnyWriteAnswer | null | undefined): AnyWriteAnswer {
    if (!answer?.item) throw new Unreachable();
    this.versions.addAnswer(entry, answer);
    return answer;
  }
}
