// SQLite commits to a log beside the database, and a checkpoint later copies the log's pages over.
import type Sqlite from 'better-sqlite3';

/** 16 MB, four times the default, so that a page which many commits change is copied less often. */
const CHECKPOINT_ABOVE_PAGES = 4_000;
/** Time for the answers to go out, and for the requests that waited to be served. */
const CHECKPOINT_DELAY_MS = 20;

/** To be called after each commit. Left to itself, SQLite would checkpoint inside the commit, which doubles a large write's stall. */
export function deferredCheckpoints(connection: Sqlite.Database, whenFree: (task: () => void) => Promise<void>): () => void {
  connection.pragma('wal_autocheckpoint = 0');
  const logSize = connection.prepare<[], { log: number; checkpointed: number }>('pragma wal_checkpoint(noop)');
  let isDue = false;
  async function checkpoint(): Promise<void> {
    // If it fails, as on a full disk, the log still has everything, and the next commit tries again.
    if (connection.open) await whenFree(() => connection.pragma('wal_checkpoint(passive)')).catch(() => {});
    isDue = false;
  }
  return () => {
    const { log = 0, checkpointed = 0 } = logSize.get() ?? {};
    if (isDue || log - checkpointed < CHECKPOINT_ABOVE_PAGES) return;
    isDue = true;
    setTimeout(checkpoint, CHECKPOINT_DELAY_MS).unref();
  };
}

/** Gives up at once if another process is reading, as a backup does for minutes. */
export function truncateLog(connection: Sqlite.Database): void {
  const timeout = connection.pragma('busy_timeout', { simple: true });
  connection.pragma('busy_timeout = 0');
  try {
    connection.pragma('wal_checkpoint(truncate)');
  } finally {
    connection.pragma(`busy_timeout = ${timeout}`);
  }
}
