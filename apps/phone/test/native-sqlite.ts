import Sqlite from 'better-sqlite3';
import { File } from 'expo-file-system';

/** Prepared and not yet finalized. */
export const openStatements = new Set<NativeStatement>();

class NativeStatement {
  prepared!: Sqlite.Statement;
  private rest: unknown[] = [];
  private failure: Error | null = null;

  runAsync(_database: unknown, parameters: object): object {
    const values: unknown[] = Object.values(parameters);
    try {
      if (this.prepared.reader) this.rest = this.prepared.raw().all(values);
      else this.prepared.run(values);
    } catch (error) {
      this.failure = new Error("Call to function 'NativeStatement.finalizeAsync' has been rejected.");
      throw new Error(
        `Call to function 'NativeStatement.runAsync' has been rejected.\n→ Caused by: ${String(error)}`,
        { cause: error },
      );
    }
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rest.shift() ?? [] };
  }

  stepAsync = (): unknown => this.rest.shift() ?? null;

  getAllAsync = (): unknown[] => this.rest.splice(0);

  getColumnNamesAsync = (): string[] => this.prepared.columns().map(({ name }) => name);

  /** As in SQLite, finalizing repeats the failure of the last run. */
  finalizeAsync(): void {
    openStatements.delete(this);
    if (this.failure) throw this.failure;
  }
}

class NativeDatabase {
  private readonly database: Sqlite.Database;

  constructor(path: string) {
    this.database = new Sqlite(
      path.startsWith('file:') ? Buffer.from(new File(path).bytesSync()) : ':memory:',
    );
  }

  initAsync = (): void => undefined;
  closeAsync = (): void => void this.database.close();
  execAsync = (sql: string): Promise<void> => Promise.resolve(void this.database.exec(sql));

  prepareAsync(statement: NativeStatement, sql: string): void {
    statement.prepared = this.database.prepare(sql);
    openStatements.add(statement);
  }
}

/** expo-sqlite's native module, on real SQLite. */
export const nativeSqlite = {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: (): void => undefined,
  NativeDatabase,
  NativeStatement,
};
