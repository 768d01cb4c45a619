export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Database {
  /** Runs one statement and resolves with its result rows. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<Record<string, unknown>[]>;
  close: () => Promise<void>;
}

/** The app's one SQLite file. */
export interface DatabaseFile {
  /** Creates the file when it does not exist. */
  open: () => Promise<Database>;
}
