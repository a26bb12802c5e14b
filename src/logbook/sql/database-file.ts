export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Failures carry SQLite's own message. Calls never overlap. */
export interface SqlConnection {
  /** Runs any number of statements, without parameters. */
  exec: (sql: string) => Promise<void>;
  run: (sql: string, params: SqlValue[]) => Promise<void>;
  all: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** Where the logbook is kept. */
export interface DatabaseFile {
  /** Makes the file when there is none. Sets no pragma. */
  open: () => Promise<SqlConnection>;
  /** Moves the closed file and its journal to a name with `label` in it, overwriting nothing. */
  setAside: (label: string) => Promise<void>;
}
