import { SqliteIntrospector, type Kysely } from 'kysely';

/** What the two databases spell differently in a table's definition. */
export interface Dialect {
  /** Text that sorts by its bytes. */
  key: string;
  bytes: string;
  /** Ends a table that is stored in its primary key's index alone. */
  keyedTable: string;
}

export const isSqlite = (sql: Pick<Kysely<unknown>, 'introspection'>): boolean => sql.introspection instanceof SqliteIntrospector;
