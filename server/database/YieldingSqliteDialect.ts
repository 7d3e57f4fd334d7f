import { setImmediate as nextTurn } from 'node:timers/promises';
import { SqliteDialect, SqliteDriver, type DatabaseConnection, type Driver, type SqliteDialectConfig } from 'kysely';

const LONGEST_TURN_MS = 10;

class YieldingSqliteDriver extends SqliteDriver {
  /** When the first statement of this turn of the event loop began. */
  private turnBeganAt: number | null = null;

  override acquireConnection(): Promise<DatabaseConnection> {
    if (this.turnBeganAt === null) {
      this.turnBeganAt = performance.now();
      setImmediate(() => (this.turnBeganAt = null));
    }
    return super.acquireConnection();
  }

  /** A request that has blocked the event loop for long pauses here, so that those which arrived meanwhile go first. */
  override async releaseConnection(): Promise<void> {
    await super.releaseConnection();
    if (this.turnBeganAt === null || performance.now() - this.turnBeganAt < LONGEST_TURN_MS) return;
    this.turnBeganAt = null;
    // Two, so that the sockets are read in between wherever in the loop this began.
    await nextTurn();
    await nextTurn();
  }
}

/** SQLite's statements block, so a request that makes many would hold up all others until it ends. This lets them in between. */
export class YieldingSqliteDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver(): Driver {
    return new YieldingSqliteDriver(this.config);
  }
}
