import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import type { Sql } from './tables';

/** Stands in for one value while a query is built. */
class Placeholder {
  constructor(readonly name: string) {}
}

/** Far more than the code makes. It only keeps a mistake from using up memory. */
const MOST_SHAPES = 200;

/**
 * For the queries on hot paths, where building the SQL costs more than running it.
 *
 * `build` runs once for each `variant` and set of value names. It is given placeholders, so it may pass a value to the query
 * but never look at one: whatever decides the SQL goes in `variant`.
 */
export function precompiledQuery<Values extends object, Row, Variant extends string[]>(
  build: (sql: Sql, values: Values, ...variant: Variant) => Compilable<Row>
): (sql: Sql, values: Values, ...variant: Variant) => Promise<QueryResult<Row>> {
  const shapes = new Map<string, CompiledQuery<Row>>();

  return (sql, values, ...variant) => {
    const names = Object.keys(values);
    const dialect = sql.introspection.constructor.name;
    const shape = `${dialect} ${variant} ${names}`;
    let query = shapes.get(shape);
    if (!query) {
      if (shapes.size === MOST_SHAPES) shapes.clear();
      query = build(sql, Object.fromEntries(names.map(name => [name, new Placeholder(name)])) as Values, ...variant).compile();
      shapes.set(shape, query);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter
    );
    return sql.executeQuery({ ...query, parameters });
  };
}
