import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {buildActivity, buildGoal} from '../../test/builders';
import {createTestContext} from '../../test/testContext';
import {editActivityNote} from './activities';
import {deleteAllData} from './deleteAllData';
import {editGoal} from './goals';
import {pauseGoal} from './pauses';

const RUN = buildActivity('2027-01-04 07:00', {note: 'private first note'});
const INITIAL_STATE = {now: '2027-01-20 12:00', goals: [buildGoal()], activities: [RUN]};

function readDatabaseBytes(databasePath: string) {
  const directory = dirname(databasePath);
  return readdirSync(directory)
    .map(name => readFileSync(join(directory, name), 'latin1'))
    .join();
}

test('clears every table', async () => {
  const context = await createTestContext(INITIAL_STATE);
  await editGoal(context, 'running', {perWeek: 4});
  await pauseGoal(context, 'running');

  await deleteAllData(context);

  expect(Object.values(await context.store.readAllTables()).flat()).toEqual([]);
});

test('leaves no current or earlier note text in the database files', async () => {
  const context = await createTestContext(INITIAL_STATE);
  await editActivityNote(context, RUN.id, 'private second note');
  expect(readDatabaseBytes(context.databasePath)).toContain('private');

  await deleteAllData(context);

  expect(readDatabaseBytes(context.databasePath)).not.toContain('private');
});
