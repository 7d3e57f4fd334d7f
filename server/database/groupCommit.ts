import type { Sql, Store } from './tables';

interface Job {
  /** Resolves to the step that hands the result over, which must wait for the commit. */
  run: (sql: Sql) => Promise<() => void>;
  reject: (error: unknown) => void;
}

export interface TransactionControl {
  execute: (statement: string) => void;
  isOpen: () => boolean;
}

/** A steady stream of writes must not keep the first one waiting. */
const ENOUGH_WRITES = 32;

/**
 * Writes that arrive close together share a transaction, and so one disk sync.
 * Each has its own savepoint, and none is answered before the commit.
 */
export function groupCommit(root: Sql, { execute, isOpen }: TransactionControl): Store['write'] {
  const waiting: Job[] = [];

  async function attempt(sql: Sql, job: Job): Promise<() => void> {
    execute('savepoint job');
    const settle = await job.run(sql).catch((error: unknown) => {
      // A full disk can roll back the whole transaction, taking the earlier jobs with it.
      if (!isOpen()) throw error;
      execute('rollback to job');
      return () => job.reject(error);
    });
    execute('release job');
    return settle;
  }

  async function commit(sql: Sql, jobs: Job[]): Promise<void> {
    const settlements = [];
    // Immediate, since the command line may be writing too.
    execute('begin immediate');
    try {
      for (const job of jobs) settlements.push(await attempt(sql, job));
      execute('commit');
    } finally {
      if (isOpen()) execute('rollback');
    }
    for (const settle of settlements) settle();
  }

  function flush(): void {
    const jobs = waiting.splice(0);
    root
      .connection()
      .execute(sql => commit(sql, jobs))
      .catch((error: unknown) => jobs.forEach(job => job.reject(error)));
  }

  /** Waits for a turn of the event loop that brings no new write, which costs a lone write only microseconds. */
  function flushAtLull(counted: number): void {
    if (waiting.length > counted && waiting.length < ENOUGH_WRITES) setImmediate(flushAtLull, waiting.length);
    else flush();
  }

  return work =>
    new Promise((resolve, reject) => {
      const run: Job['run'] = async sql => {
        const result = await work(sql);
        return () => resolve(result);
      };
      if (waiting.push({ run, reject }) === 1) setImmediate(flushAtLull, 0);
    });
}
