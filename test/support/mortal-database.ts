import type { DatabaseFile, SqlConnection } from '../../src/logbook/sql/database-file';

/** A database whose app can be killed: from then on no call does anything, or returns. */
export function mortalDatabase(file: DatabaseFile) {
  let connection: SqlConnection;
  let writesLeft = Infinity;
  let onKilled: () => void;
  const killed = new Promise<void>((resolve) => (onKilled = resolve));

  function kill() {
    writesLeft = -1;
    return connection.close().then(onKilled);
  }

  const mortal = (call) => (sql: string, params?) => {
    if (!/^\s*SELECT/.test(sql) && writesLeft-- === 0) void kill();
    return writesLeft < 0 ? new Promise(() => undefined) : call(sql, params);
  };

  async function open() {
    const { exec, run, all, close } = (connection = await file.open());
    return { exec: mortal(exec), run: mortal(run), all: mortal(all), close };
  }

  return {
    ...file,
    open,
    kill,
    killed,
    isAlive: () => writesLeft >= 0,
    /** Counts every statement but a SELECT, so BEGIN and COMMIT too. */
    killAfterWrites: (count: number) => void (writesLeft = count),
  };
}
