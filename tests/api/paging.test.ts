import { sql as raw } from 'kysely';
import { startTestServer } from '../support/testServer';
import { countRows, readPage } from '../../server/repositories/paging';

test.each([false, true])('a sparse query gives each row once across the parts of its index (descending: %s)', async descending => {
  const server = await startTestServer();
  const { sql } = server.backend.store;
  await raw`create table numbers as with recursive n(i) as (select 1 union all select i + 1 from n where i < 25000)
    select i, i / 7 as stamp, cast(100000 + i as text) as id from n`.execute(sql);
  const wanted = [1, 4_999, 5_000, 5_001, 15_000, 15_001, 15_002, 20_000, 20_001, 25_000];
  const scanned = sql.selectFrom('numbers');
  const query = scanned.where('i', 'in', wanted);
  const request = { ordering: { column: 'stamp', descending }, scanned };
  const found = [];
  for (let page = null; !page || page.next; found.push(...page.rows.map(({ i }) => i))) {
    page = await readPage(query.select('i'), { ...request, after: page?.next ?? null, limit: 6 });
  }
  const counts = [await countRows(query, request), await countRows(scanned, request)];
  await server.stop();
  expect([found, counts]).toEqual([descending ? wanted.reverse() : wanted, [10, 25_000]]);
});
