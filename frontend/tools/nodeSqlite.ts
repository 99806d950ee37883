import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database, type Statement } from 'node-sqlite3-wasm';
import type { OpenSqlBytes, SqlConnection, SqlValue } from '../src/logic/common/sql';

/** SQLite for commands, tests and benchmarks, since expo-sqlite does not run under Node. No path means in memory. */
export function openNodeSqlite(path?: string): SqlConnection {
  // The driver locks with a folder, which a killed process leaves behind.
  if (path) rmSync(`${path}.lock`, { recursive: true, force: true });
  const database = new Database(path);
  // It has no shared memory either, so WAL needs the exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const statements = new Map<string, Statement>();

  function all<Row>(sql: string, params: SqlValue[] = []): Row[] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    try {
      return statement.all(params) as Row[];
    } catch (error) {
      // A statement that failed would repeat its error when it is next reset.
      statements.delete(sql);
      try {
        statement.finalize();
      } catch {}
      throw error;
    }
  }

  return {
    exec: async (sql) => database.exec(sql),
    run: async (sql, params) => void all(sql, params),
    all: async (sql, params) => all(sql, params),
    close: async () => {
      statements.forEach((statement) => statement.finalize());
      database.close();
    },
  };
}

export const openNodeSqliteBytes: OpenSqlBytes = async (bytes) => {
  const folder = mkdtempSync(join(tmpdir(), 'swipe-study-'));
  const path = join(folder, 'copy.db');
  writeFileSync(path, bytes);
  const connection = openNodeSqlite(path);
  return {
    ...connection,
    close: () => connection.close().finally(() => rmSync(folder, { recursive: true })),
  };
};
