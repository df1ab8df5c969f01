import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';
import type { SqlConnection } from '../ports/storage';

/** Kysely over the storage port. Kysely itself queues callers for SQLite's one connection. */
export function dialectOver(sqlite: SqlConnection): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> => ({
      rows: await sqlite.all<Row>(sql, parameters),
    }),
    async *streamQuery<Row>(query: CompiledQuery): AsyncIterableIterator<QueryResult<Row>> {
      yield await connection.executeQuery<Row>(query);
    },
  };
  const run = async (sql: string): Promise<void> => void (await sqlite.all(sql, []));

  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createDriver: () => ({
      init: () => Promise.resolve(),
      acquireConnection: () => Promise.resolve(connection),
      releaseConnection: () => Promise.resolve(),
      beginTransaction: () => run('begin immediate'),
      commitTransaction: () => run('commit'),
      // On a full disk SQLite has rolled back already, and saying so here would hide the real error.
      rollbackTransaction: () => run('rollback').catch(() => undefined),
      destroy: () => sqlite.close(),
    }),
  };
}
