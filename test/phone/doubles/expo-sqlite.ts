import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { nodeDatabase } from '../../stand-ins/node-database';

/** expo-sqlite over real SQLite, with each system's way of binding numbers and wording errors. */
export function expoSqlite(documents: string, os: string) {
  const bound = (params: unknown[]) =>
    params.map((value) =>
      os === 'android' && Number.isInteger(value) ? BigInt(value as number) : value,
    ) as never[];

  function reword({ message }: Error): never {
    const call = os === 'android' ? 'Call has been rejected.' : 'Calling the function has failed';
    throw new Error(`${call}\n→ Caused by: Error code 1: ${message}`);
  }

  return {
    async openDatabaseAsync(name: string) {
      mkdirSync(join(documents, 'SQLite'), { recursive: true });
      const sqlite = await nodeDatabase(join(documents, 'SQLite', name)).open();
      return {
        execAsync: (sql: string) => sqlite.exec(sql).catch(reword),
        runAsync: (sql: string, params: unknown[]) => sqlite.run(sql, bound(params)).catch(reword),
        getAllAsync: (sql: string, params: unknown[]) =>
          sqlite.all(sql, bound(params)).catch(reword),
        closeAsync: sqlite.close,
      };
    },
  };
}
