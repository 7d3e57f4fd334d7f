import { DummyDriver, Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import { precompiledQuery } from './precompiledQuery';

function recording(dialect) {
  const sent = [];
  const log = ({ query }) => sent.push([query.sql, ...query.parameters]);
  return { sent, sql: new Kysely({ dialect: Object.assign(dialect, { createDriver: () => new DummyDriver() }), log }) };
}

const selectWhere = (sql, wanted, table) =>
  sql
    .selectFrom(table)
    .select('doc')
    .where(eb => eb.and(wanted))
    .limit(1);

test('a query is built once, and each call sends its own values', async () => {
  const { sql, sent } = recording(new SqliteDialect({}));
  const build = jest.fn(selectWhere);
  const find = precompiledQuery(build);
  await find(sql, { id: 'a' }, 'customers');
  await find(sql, { id: "b'; --" }, 'customers');
  const text = 'select "doc" from "customers" where "id" = ? limit ?';
  expect(sent).toEqual([
    [text, 'a', 1],
    [text, "b'; --", 1],
  ]);
  expect(build).toHaveBeenCalledTimes(1);
});

test('another set of values, variant or database gets its own SQL', async () => {
  const [sqlite, postgres] = [recording(new SqliteDialect({})), recording(new PostgresDialect({}))];
  const find = precompiledQuery(selectWhere);
  await find(sqlite.sql, { id: 'a' }, 'customers');
  await find(sqlite.sql, { id: 'a', holderId: 'priya' }, 'customers');
  await find(sqlite.sql, { id: 'a' }, 'projects');
  await find(postgres.sql, { id: 'a' }, 'projects');
  expect([...sqlite.sent.slice(1), ...postgres.sent]).toEqual([
    ['select "doc" from "customers" where ("id" = ? and "holderId" = ?) limit ?', 'a', 'priya', 1],
    ['select "doc" from "projects" where "id" = ? limit ?', 'a', 1],
    ['select "doc" from "projects" where "id" = $1 limit $2', 'a', 1],
  ]);
});
