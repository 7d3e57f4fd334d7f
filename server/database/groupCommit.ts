import type { Sql, Store } from './tables';

interface Job {
  /** Resolves to the function that hands the result over, which must wait for the commit. */
  run: (sql: Sql) => Promise<() => void>;
  reject: (error: unknown) => void;
}

export interface TransactionControl {
  execute: (statement: string) => void;
  isOpen: () => boolean;
  onCommit: () => void;
}

/** A steady stream of writes must not keep the first one waiting. */
const MOST_WRITES = 32;
/** A group takes no further write after this long, which bounds both a stall and the work that a failure repeats. */
const LONGEST_GROUP_MS = 20;

/**
 * Writes that arrive close together share a transaction, and so one disk sync. None is answered before the commit.
 *
 * When one fails, the transaction is rolled back and those before it run again. Savepoints would spare that, but they copy
 * every page that a write changes, and most writes succeed.
 */
export function groupCommit(root: Sql, { execute, isOpen, onCommit }: TransactionControl): Store['write'] {
  const waiting: Job[] = [];
  let isFlushing = false;

  /** Takes the jobs that it runs out of `jobs`, and settles them. */
  async function commit(sql: Sql, jobs: Job[]): Promise<void> {
    const done = new Map<Job, () => void>();
    const deadline = performance.now() + LONGEST_GROUP_MS;
    let job = jobs.shift();
    try {
      // Immediate, since the command line may be writing too.
      execute('begin immediate');
      for (; job; job = performance.now() < deadline ? jobs.shift() : undefined) done.set(job, await job.run(sql));
      execute('commit');
      for (const settle of done.values()) settle();
      onCommit();
    } catch (error) {
      if (isOpen()) execute('rollback');
      // With no job under way, it was the commit that failed.
      if (!job) return done.forEach((_settle, lost) => lost.reject(error));
      const earlier = [...done.keys()];
      while (earlier.length) await commit(sql, earlier);
      job.reject(error);
    }
  }

  async function flush(): Promise<void> {
    await root
      .connection()
      .execute(sql => commit(sql, waiting))
      .catch((error: unknown) => waiting.splice(0).forEach(job => job.reject(error)));
    isFlushing = waiting.length > 0;
    if (isFlushing) setImmediate(flushWhenQuiet, 0);
  }

  /** Waits for a turn of the event loop that brings no new write, which costs a lone write only microseconds. */
  function flushWhenQuiet(counted: number): void {
    if (waiting.length > counted && waiting.length < MOST_WRITES) setImmediate(flushWhenQuiet, waiting.length);
    else void flush();
  }

  return work =>
    new Promise((resolve, reject) => {
      const run: Job['run'] = async sql => {
        const result = await work(sql);
        return () => resolve(result);
      };
      waiting.push({ run, reject });
      if (!isFlushing) setImmediate(flushWhenQuiet, 0);
      isFlushing = true;
    });
}
