export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection: expo-sqlite in the app, a Node driver in commands and tests. */
export interface SqlConnection {
  /** Runs any number of statements, with no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Opens a throwaway copy of a database file's bytes. */
export type OpenSqlBytes = (bytes: Uint8Array) => Promise<SqlConnection>;
