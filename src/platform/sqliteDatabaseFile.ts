import noop from 'lodash/noop';
import range from 'lodash/range';
import type {FileSystem} from 'react-native-file-access';
import type {Database, ReplaceableDatabaseFile} from '../services/Database';
import {createSqliteDatabase, type SqliteConnection} from './sqliteDatabase';

/** op-sqlite's `openAsync`, which creates the `location` directory when it does not exist. */
type OpenAsync = (options: {name: string; location: string; readOnly: boolean}) => Promise<SqliteConnection>;

export interface SqliteDatabaseFileOptions {
  openAsync: OpenAsync;
  fileSystem: Pick<typeof FileSystem, 'exists' | 'ls' | 'mv' | 'unlink'>;
  /** The absolute path of the app's Library directory, which is part of the phone's own backup. */
  libraryDirectory: string;
  fileName?: string;
}

const DEFAULT_FILE_NAME = 'flexible-fitness.sqlite';
const FILE_SUFFIXES = ['', '-wal', '-shm'];
const GENERATION_DIRECTORY_PATTERN = /^database-(\d+)$/;

async function openDatabase(openAsync: OpenAsync, name: string, location: string): Promise<Database> {
  const database = createSqliteDatabase(await openAsync({name, location, readOnly: false}));
  return {
    execute: database.execute,
    // The last connection to close merges the write-ahead log into the file and deletes the log, which must
    // not happen to a damaged or newer database. A read-only connection cannot do either, so one closes last.
    async close() {
      const reader = await openAsync({name, location, readOnly: true});
      // The read acquires a shared lock, also when it fails on a damaged file.
      await reader.execute('PRAGMA user_version').catch(noop);
      await database.close();
      await reader.closeAsync();
    },
  };
}

/**
 * Generation 0 is in `libraryDirectory`, generation n is in its subdirectory `database-n`, and the highest
 * generation is current. One directory rename therefore activates a file together with its write-ahead log.
 */
export function createSqliteDatabaseFile({
  openAsync,
  fileSystem,
  libraryDirectory,
  fileName = DEFAULT_FILE_NAME,
}: SqliteDatabaseFileOptions): ReplaceableDatabaseFile {
  const stagingDirectory = `${libraryDirectory}/database-staging`;

  function getGenerationDirectory(generation: number): string {
    return generation === 0 ? libraryDirectory : `${libraryDirectory}/database-${generation}`;
  }

  async function readCurrentGeneration(): Promise<number> {
    const names = await fileSystem.ls(libraryDirectory);
    return Math.max(0, ...names.map(name => Number(GENERATION_DIRECTORY_PATTERN.exec(name)?.[1] ?? 0)));
  }

  async function removePath(path: string): Promise<void> {
    if (await fileSystem.exists(path)) await fileSystem.unlink(path);
  }

  return {
    open: async () =>
      openDatabase(openAsync, fileName, getGenerationDirectory(await readCurrentGeneration())),
    async replaceFile(populateFile) {
      await removePath(stagingDirectory);
      try {
        await populateFile({open: () => openDatabase(openAsync, fileName, stagingDirectory)});
        await fileSystem.mv(stagingDirectory, getGenerationDirectory((await readCurrentGeneration()) + 1));
      } catch (error) {
        await removePath(stagingDirectory);
        throw error;
      }
    },
    async deleteReplacedFiles() {
      const replacedPaths = range(await readCurrentGeneration()).flatMap(generation =>
        generation === 0
          ? FILE_SUFFIXES.map(suffix => `${libraryDirectory}/${fileName}${suffix}`)
          : getGenerationDirectory(generation),
      );
      for (const path of [...replacedPaths, stagingDirectory]) await removePath(path);
    },
  };
}
