import type { AtlasFiles } from '@milestones/atlas/atlas';

/** One SQLite connection. The core sends it one statement at a time, and sets its pragmas itself. */
export interface SqlConnection {
  /** Runs any one statement to its end, and gives its rows: none, where it returns none. */
  all<Row>(sql: string, parameters: readonly unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Storage extends AtlasFiles {
  /** The user's database, created if there is none. */
  openDatabase(): Promise<SqlConnection>;
}
