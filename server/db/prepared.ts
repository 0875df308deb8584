import {sql} from 'kysely';
import type {Compilable, CompiledQuery} from 'kysely';
import type {Db} from './database';

const placeholders = new WeakMap<Db, string>();

/** `?` or `$1`, which tells the engines apart. */
const placeholderOf = (db: Db): string => {
  if (!placeholders.has(db)) {
    placeholders.set(db, sql`${0}`.compile(db).sql);
  }
  return placeholders.get(db)!;
};

/**
 * A query that is built once for each set of value names, since building costs more than SQLite takes to run it.
 * `build` gets a symbol in place of each value, so it can pass values to the query but not look at them.
 */
export const prepared = <Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
) => {
  const queries = new Map<string, CompiledQuery<Row>>();

  const all = async (db: Db, values: Values): Promise<Row[]> => {
    const given = values as Record<string, unknown>;
    const names = Object.keys(given).filter(name => given[name] !== undefined);
    const key = placeholderOf(db) + names.join();
    let query = queries.get(key);
    if (!query) {
      const slots = Object.fromEntries(names.map(name => [name, Symbol(name)]));
      query = build(db, slots as Values).compile();
      queries.set(key, query);
    }
    const parameters = query.parameters.map(parameter =>
      typeof parameter === 'symbol' ? given[parameter.description!] : parameter,
    );
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };

  return {
    all,
    first: async (db: Db, values: Values): Promise<Row | undefined> =>
      (await all(db, values))[0],
    run: async (db: Db, values: Values): Promise<void> => {
      await all(db, values);
    },
  };
};
