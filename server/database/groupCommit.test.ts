import { mkdtempSync, rmSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { outageOf } from './outages';
import { openSqlite, sqliteFile } from './sqlite';

const TAKEN = 'SQLITE_CONSTRAINT_PRIMARYKEY';

let folder, store, otherConnection;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'tile-sales-'));
  store = await openSqlite(folder);
  otherConnection = new Sqlite(sqliteFile(folder));
});

afterEach(async () => {
  otherConnection.close();
  await store.close();
  rmSync(folder, { recursive: true });
});

const insert = (handle, name, value = '') => handle.insertInto('serverFacts').values({ name, value }).execute();
const committed = () => otherConnection.prepare('select name from serverFacts order by name').pluck().all();

test('every commit is synced to disk', async () => {
  expect((await sql`pragma synchronous`.execute(store.sql)).rows).toEqual([{ synchronous: 2 }]);
});

test('a write that fails is undone alone, and none is answered before the commit', async () => {
  const failing = async handle => {
    await insert(handle, 'b');
    throw new Error('refused');
  };
  const writes = [handle => insert(handle, 'a'), failing, handle => insert(handle, 'c')];
  const seen = await Promise.all(writes.map(work => store.write(work).then(committed, String)));
  expect(seen).toEqual([['a'], 'Error: refused', ['a', 'c']]);
});

test('a write that fails after others is judged by what they stored, and each of them is stored once', async () => {
  const outcomes = await Promise.allSettled(['a', 'b', 'a', 'c', 'b', 'd'].map(name => store.write(handle => insert(handle, name))));
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual([undefined, undefined, TAKEN, undefined, TAKEN, undefined]);
  expect(committed()).toEqual(['a', 'b', 'c', 'd']);
});

test('a long run of reads lets another request’s statements in between', async () => {
  let [isOtherDone, statements] = [false, 0];
  const slow = sql`with recursive n(i) as (select 1 union all select i + 1 from n where i < 300000) select count(*) from n`;
  async function otherRequest() {
    await stat(folder);
    for (const _statement of [1, 2, 3]) await sql`select 1`.execute(store.sql);
    isOtherDone = true;
  }
  const other = otherRequest();
  for (; statements < 50 && !isOtherDone; statements++) await slow.execute(store.sql);
  await other;
  expect(statements).toBeLessThan(50);
});

test('when the disk fills, exactly the writes that were answered are kept, and later ones work', async () => {
  await sql`pragma max_page_count = 1`.execute(store.sql);
  const values = { a: '', b: 'x'.repeat(1e6), c: '' };
  const outcomes = await Promise.all(
    Object.entries(values).map(([name, value]) => store.write(handle => insert(handle, name, value)).then(() => name, outageOf))
  );
  expect(outcomes[1]).toBe('diskFull');
  expect(committed()).toEqual(outcomes.filter(outcome => outcome !== 'diskFull'));
  await store.write(handle => insert(handle, 'later'));
  expect(committed()).toContain('later');
});
