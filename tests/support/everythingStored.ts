/** Every row of every table, as one text. `sql` is a store's handle. */
export async function everythingStored(sql) {
  const tables = await sql.introspection.getTables();
  return JSON.stringify(await Promise.all(tables.map(({ name }) => sql.selectFrom(name).selectAll().execute())));
}
