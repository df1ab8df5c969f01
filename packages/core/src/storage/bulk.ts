/**
 * Many rows in one statement. They cross to SQLite and back as one JSON text, which on a phone and in a browser
 * costs far less than a value at a time. SQLite may round a fraction in JSON, so only text and integers go this way.
 */
import { sql, type Insertable, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from './schema';

/** Few enough that making one statement's text never holds up a frame. */
export const ROWS_AT_ONCE = 2000;

export function* inChunks<T>(items: readonly T[], size = ROWS_AT_ONCE): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** The right-hand side of `in`, for any number of values. */
export const anyOf = <T extends string | number>(values: readonly T[]): RawBuilder<T> =>
  sql<T>`(select value from json_each(${JSON.stringify(values)}))`;

/**
 * Tuples to select from, each as `value`. The offset stops SQLite from inlining this, and so from parsing each
 * tuple again for every column.
 */
export const tableOf = (tuples: readonly unknown[][]): RawBuilder<unknown> =>
  sql`(select jsonb(value) as value from json_each(${JSON.stringify(tuples)}) limit -1 offset 0)`;

/** Rows must all have the same keys, in the same order. With `upsertBy`, a row that is there already is overwritten. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  upsertBy?: keyof Tables[Table] & string,
): Promise<void> {
  for (const chunk of inChunks(rows as readonly Record<string, unknown>[])) {
    const names = Object.keys(chunk[0]);
    const cells = chunk.map((row) => Object.values(row));
    const [first] = cells;
    // Most columns of an import hold one value throughout, and binding it once halves the work.
    const varying = [...names.keys()].filter((column) => cells.some((row) => row[column] !== first[column]));
    const values = first.map((value, column) =>
      varying.includes(column) ? sql.raw(`value ->> ${varying.indexOf(column)}`) : value,
    );
    const tuples = tableOf(cells.map((row) => varying.map((column) => row[column])));
    const overwrite = upsertBy
      ? `where true on conflict (${upsertBy}) do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`
      : '';
    await sql`insert into ${sql.table(table)} (${sql.raw(names.join())})
      select ${sql.join(values)} from ${tuples} ${sql.raw(overwrite)}`.execute(db);
  }
}

export type Columns<Row> = { [Name in keyof Row]: Row[Name][] };

/**
 * The named columns of a query's rows, in its order, each as an array. `usual` gives the text that most rows hold
 * in a column that is never null, and so spares its crossing.
 */
export async function readColumns<
  Table extends keyof Tables,
  Name extends keyof Selectable<Tables[Table]> & string,
>(
  db: Database,
  query: SelectQueryBuilder<Tables, Table, unknown>,
  names: readonly Name[],
  usual: Partial<Record<Name, string>> = {},
): Promise<Columns<Pick<Selectable<Tables[Table]>, Name>>> {
  const arrays = sql.raw(names.map((name) => `json_group_array(${name}) as ${name}`).join());
  const rows = query.select(
    names.map((name) =>
      (name in usual ? sql`nullif(${sql.raw(name)}, ${usual[name]})` : sql.raw(name)).as(name),
    ),
  );
  const result = await sql<Record<Name, string>>`select ${arrays} from ${rows}`.execute(db);
  const columns = names.map((name): [Name, unknown[]] => {
    const [values, text] = [JSON.parse(result.rows[0][name]) as unknown[], usual[name]];
    return [name, text === undefined ? values : values.map((value) => value ?? text)];
  });
  return Object.fromEntries(columns) as Columns<Pick<Selectable<Tables[Table]>, Name>>;
}
