import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../../src/logic/common/sql';
import { becomeSoleOwner } from './soleOwner';

const FILE = 'swipe-study.db';

export const toConnection = (database: SQLiteDatabase): SqlConnection => ({
  exec: (sql) => database.execAsync(sql),
  run: async (sql, params = []) => void (await database.runAsync(sql, params)),
  all: (sql, params = []) => database.getAllAsync(sql, params),
  close: () => database.closeAsync(),
});

export async function connectToLibrary(): Promise<SqlConnection> {
  await becomeSoleOwner();
  return toConnection(await openDatabaseAsync(FILE));
}

export const deleteLibraryFile = (): Promise<void> => deleteDatabaseAsync(FILE);
