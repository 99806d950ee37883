import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../../src/logic/common/sql';
import { connect } from './connection';
import { openDatabaseFile } from './openDatabaseFile';

const FILE = 'swipe-study.db';

export const toConnection = (database: SQLiteDatabase): SqlConnection =>
  connect({
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
    async prepare(sql) {
      const statement = await database.prepareAsync(sql);
      return {
        all: async (params) => (await statement.executeAsync(params)).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      };
    },
  });

export async function connectToLibrary(): Promise<SqlConnection> {
  return toConnection(await openDatabaseFile(FILE));
}

export const deleteLibraryFile = (): Promise<void> => deleteDatabaseAsync(FILE);
