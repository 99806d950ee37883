import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { OpenSqlBytes } from '../src/logic/common/sql';
import { toConnection } from './database/expoSqlite';

/** The copy lives in memory, so it leaves no file behind however the import ends. */
export const openSqlBytes: OpenSqlBytes = async (bytes) =>
  toConnection(await deserializeDatabaseAsync(bytes, { useNewConnection: true }));
