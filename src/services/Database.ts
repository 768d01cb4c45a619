export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface Database {
  /** Runs one statement and resolves with its result rows. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<Record<string, unknown>[]>;
  close: () => Promise<void>;
}

/** One SQLite file. */
export interface DatabaseFile {
  /** Creates the file when it does not exist. */
  open: () => Promise<Database>;
}

/** The app's current SQLite file, which a new file can supersede when it is unreadable. */
export interface ReplaceableDatabaseFile extends DatabaseFile {
  /**
   * Calls `populateFile` with a new file, and then makes it the current file in one atomic step. The previous
   * file is neither opened nor modified. Calls must not overlap.
   */
  replaceFile: (populateFile: (newFile: DatabaseFile) => Promise<void>) => Promise<void>;
  /** Deletes the files that `replaceFile` superseded or left incomplete. */
  deleteReplacedFiles: () => Promise<void>;
}
