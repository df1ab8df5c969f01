import type { SqlConnection } from '@milestones/core/ports/storage';
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

const KEPT_STATEMENTS = 64;

/**
 * Every call of expo-sqlite is a round trip to another thread, so recent statements stay prepared, which saves two
 * of them per query. Queries may overlap: a statement leaves the cache while it runs.
 */
export function createSqlConnection(
  database: Pick<SQLiteDatabase, 'prepareAsync' | 'closeAsync'>,
): SqlConnection {
  const idle = new Map<string, SQLiteStatement>();

  function take(sql: string): SQLiteStatement | undefined {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement;
  }

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    const [oldest] = idle.keys();
    const displaced = take(sql) ?? (idle.size >= KEPT_STATEMENTS ? take(oldest) : undefined);
    idle.set(sql, statement);
    await displaced?.finalizeAsync();
  }

  return {
    async all<Row>(sql: string, parameters: readonly unknown[]) {
      const statement = take(sql) ?? (await database.prepareAsync(sql));
      let rows: Row[];
      try {
        const result = await statement.executeAsync<Row>(parameters as SQLiteBindValue[]);
        rows = await result.getAllAsync();
      } catch (error) {
        // Finalizing a failed statement fails too, which would hide the cause.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await keep(sql, statement);
      return rows;
    },
    async close() {
      for (const sql of [...idle.keys()]) await take(sql)?.finalizeAsync();
      await database.closeAsync();
    },
  };
}
