import {z} from 'zod';
import type {Database} from '../services/Database';
import {MIGRATIONS, SCHEMA_VERSION} from './migrations';
import {runTransaction} from './transaction';

export class UnsupportedSchemaVersionError extends Error {}

/** Configures the connection and migrates the schema. Throws before any write if the version is unsupported. */
export async function prepareDatabase(database: Database): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const version = z.int().min(0).parse(row?.user_version);
  if (version > SCHEMA_VERSION) {
    throw new UnsupportedSchemaVersionError(
      `user_version ${version} exceeds supported version ${SCHEMA_VERSION}`,
    );
  }

  await database.execute('PRAGMA journal_mode = WAL');
  await database.execute('PRAGMA synchronous = FULL');
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute('PRAGMA secure_delete = ON');

  for (const [offset, statements] of MIGRATIONS.slice(version).entries()) {
    await runTransaction(database, async () => {
      for (const statement of statements) await database.execute(statement);
      await database.execute(`PRAGMA user_version = ${version + offset + 1}`);
    });
  }
}
