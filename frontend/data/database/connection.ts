import type { SqlConnection, SqlValue } from '../../src/logic/common/sql';

export type SqlStatement = { all(params: SqlValue[]): Promise<unknown[]>; finalize(): Promise<void> };

export type SqlDriver = Pick<SqlConnection, 'exec' | 'close'> & {
  prepare(sql: string): Promise<SqlStatement>;
};

/** Keeps each statement prepared, since preparing costs more than a review. Calls must not overlap. */
export function connect(driver: SqlDriver): SqlConnection {
  const statements = new Map<string, SqlStatement>();

  async function all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    const statement = statements.get(sql) ?? (await driver.prepare(sql));
    statements.set(sql, statement);
    try {
      return (await statement.all(params)) as Row[];
    } catch (error) {
      // A statement that failed repeats its error when it is next reset or finalized.
      statements.delete(sql);
      await statement.finalize().catch(() => undefined);
      throw error;
    }
  }

  return {
    all,
    exec: driver.exec,
    run: async (sql, params) => void (await all(sql, params)),
    async close() {
      for (const statement of statements.values()) await statement.finalize();
      await driver.close();
    },
  };
}
