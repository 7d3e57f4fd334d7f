import { setImmediate as nextTurn } from 'node:timers/promises';
import { SqliteDialect, SqliteDriver, type DatabaseConnection, type Driver, type SqliteDialectConfig } from 'kysely';

const LONGEST_TURN_MS = 10;

class YieldingSqliteDriver extends SqliteDriver {
  /** When the first statement of this turn of the event loop began. */
  private turnBeganAt: number | null = null;

  override async acquireConnection(): Promise<DatabaseConnection> {
    while (this.turnBeganAt !== null && performance.now() - this.turnBeganAt > LONGEST_TURN_MS) {
      // The second turn lets requests that were read during the first go ahead.
      await nextTurn();
      await nextTurn();
    }
    if (this.turnBeganAt === null) {
      this.turnBeganAt = performance.now();
      setImmediate(() => (this.turnBeganAt = null));
    }
    return super.acquireConnection();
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
