export { openDatabaseAsync as openDatabaseFile } from 'expo-sqlite';
