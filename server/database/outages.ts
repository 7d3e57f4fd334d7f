const DISK_FULL = /^(SQLITE_FULL|ENOSPC|53100)$/;
// SQLite's codes, the socket's, then PostgreSQL's classes for connections, resources, shutdown and I/O, a standby and a deadlock.
const UNUSABLE =
  /^(SQLITE_(IOERR|BUSY|CANTOPEN|READONLY|NOMEM)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|NOENT|AI_AGAIN|HOSTUNREACH|NETUNREACH)|08|53|57|58|25006|25P03|40P01)/;
// pg and Kysely give these no code.
const DISCONNECTED = /Connection terminated|not queryable|timeout exceeded when trying to connect|connection has been discarded/;

/** Whether the database, rather than the request or our code, is at fault, so that trying again later can work. */
export function outageOf({ code = '', message }: { code?: string; message: string }): 'diskFull' | 'databaseDown' | null {
  if (DISK_FULL.test(code)) return 'diskFull';
  return UNUSABLE.test(code) || DISCONNECTED.test(message) ? 'databaseDown' : null;
}

/** For a write that can be done without. Resolves to null if the database takes none just now. */
export const unlessOutage = <Result>(write: Promise<Result>): Promise<Result | null> =>
  write.catch((error: Error) => (outageOf(error) ? null : Promise.reject(error)));
