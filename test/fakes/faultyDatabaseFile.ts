import type {ReplaceableDatabaseFile} from '../../src/services/Database';

export interface FaultyDatabaseFile extends ReplaceableDatabaseFile {
  /** Rejects, without running it, each statement for which `shouldFail` returns true. */
  failStatements: (shouldFail: (sql: string) => boolean) => void;
  failWrites: () => void;
  failReads: () => void;
  clearFaults: () => void;
}

/** Adds fault injection to a real database file. */
export function createFaultyDatabaseFile(databaseFile: ReplaceableDatabaseFile): FaultyDatabaseFile {
  let failurePredicate: ((sql: string) => boolean) | undefined;

  function failStatements(shouldFail: typeof failurePredicate): void {
    failurePredicate = shouldFail;
  }

  return {
    ...databaseFile,
    async open() {
      const database = await databaseFile.open();
      return {
        ...database,
        async execute(sql, parameters) {
          if (failurePredicate?.(sql)) throw new Error('disk I/O error');
          return database.execute(sql, parameters);
        },
      };
    },
    failStatements,
    failWrites: () => failStatements(sql => sql === 'COMMIT'),
    failReads: () => failStatements(sql => sql.startsWith('SELECT')),
    clearFaults: () => failStatements(undefined),
  };
}
