import type { Files } from '../../src/exchange/files';
import type { DatabaseFile, SqlValue } from '../../src/logbook/sql/database-file';
import { createLive, type WritableLive } from '../../src/time/live';

const FREE_BYTES = { roomy: 20e9, low: 30e6, full: 0 };

export interface Storage {
  database: DatabaseFile;
  files: Files;
}

export interface SimulatedDisk extends Storage {
  space: WritableLive<keyof typeof FREE_BYTES>;
}

/** Real storage on a disk that can be filled: whatever needs new space then fails. */
export function createSimulatedDisk({ database, files }: Storage): SimulatedDisk {
  const space = createLive<keyof typeof FREE_BYTES>('roomy');
  const unlessFull = <T>(needsSpace: boolean, write: () => Promise<T>): Promise<T> =>
    needsSpace && space.get() === 'full'
      ? Promise.reject(new Error('database or disk is full'))
      : write();
  const grows = (sql: string): boolean => /^(INSERT|UPDATE journey)/.test(sql);

  return {
    space,
    database: {
      ...database,
      async open() {
        const connection = await database.open();
        return {
          ...connection,
          run: (sql, params) => unlessFull(grows(sql), () => connection.run(sql, params)),
          all: <Row>(sql: string, params: SqlValue[]) =>
            unlessFull(grows(sql), () => connection.all<Row>(sql, params)),
        };
      },
    },
    files: {
      ...files,
      freeBytes: () => Promise.resolve(FREE_BYTES[space.get()]),
      zip: (paths, target) => unlessFull(true, () => files.zip(paths, target)),
      async create(path) {
        const sink = await files.create(path);
        return { ...sink, write: (bytes) => unlessFull(true, () => sink.write(bytes)) };
      },
    },
  };
}
