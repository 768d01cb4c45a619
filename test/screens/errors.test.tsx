import {screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {buildActivity, buildGoal} from '../builders';
import {getButton, pressButton} from '../interactions';
import {openLibsql} from '../nodeDatabaseFile';
import {createApp, renderApp} from '../renderApp';

const INITIAL_STATE = {
  now: '2027-01-06 12:00',
  goals: [buildGoal()],
  activities: [buildActivity('2027-01-04 07:00')],
};

test('Retry after a failed read at launch shows the data', async () => {
  const app = await createApp(INITIAL_STATE);
  app.databaseFile.failReads();
  await app.launchApp();
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();

  app.databaseFile.clearFaults();
  await pressButton('Retry');

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

describe('a database of a newer version', () => {
  async function launchWithNewerDatabase() {
    const app = await createApp(INITIAL_STATE);
    openLibsql(app.databasePath, false).exec('PRAGMA user_version = 99');
    await app.launchApp();
    return app;
  }

  test('shows the error screen with the cause', async () => {
    await launchWithNewerDatabase();

    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });

  test('is kept when a backup is restored from the error screen', async () => {
    const app = await launchWithNewerDatabase();
    app.files.setPickOutcome(readFileSync('test/fixtures/backup-v1.json', 'utf8'));

    await pressButton('Restore from backup');
    await app.answerDialog('Restore');

    expect(getButton(/^Idem Score/)).toBeOnTheScreen();
    expect(openLibsql(app.databasePath, true).prepare('SELECT id FROM activities').all()).toEqual([
      {id: 'running 2027-01-04 07:00'},
    ]);
  });
});

test('Retry after a render error shows the app again', async () => {
  const app = await renderApp(INITIAL_STATE);
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();
  const getFontScale = jest.spyOn(app.accessibility, 'getFontScale').mockImplementation(() => {
    throw new Error('getFontScale failed during render');
  });
  await pressButton('Log activity');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getFontScale.mockRestore();
  consoleError.mockRestore();
  await pressButton('Retry');

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});
