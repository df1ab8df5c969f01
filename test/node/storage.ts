import type { SqlConnection, Storage } from '@milestones/core/ports/storage';
import Sqlite from 'better-sqlite3';
import { readFile } from 'node:fs/promises';
import { fromRoot } from './project-root';

const CACHED_STATEMENTS = 200;

export function connectTo(database: Sqlite.Database): SqlConnection {
  const statements = new Map<string, Sqlite.Statement>();

  function prepare(sql: string): Sqlite.Statement {
    // Statements with a list of parameters come in endless shapes, and the few hot ones are soon back.
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    const statement = database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    async all<Row>(sql: string, parameters: readonly unknown[]): Promise<Row[]> {
      const statement = statements.get(sql) ?? prepare(sql);
      if (statement.reader) return statement.all(parameters) as Row[];
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

const atlasFile = (name: string): string => fromRoot('packages/atlas/dist', name);

/** Real SQLite in a file, or in memory without one, beside the atlas that `npm run atlas` built. */
export function createNodeStorage(file = ':memory:'): Storage {
  return {
    openDatabase: async () => connectTo(new Sqlite(file)),
    openGazetteer: async () => connectTo(new Sqlite(atlasFile('gazetteer.db'), { readonly: true })),
    async readAsset(name) {
      const { buffer, byteOffset, byteLength } = await readFile(atlasFile(`${name}.bin`));
      return new Uint8Array(buffer, byteOffset, byteLength);
    },
  };
}
