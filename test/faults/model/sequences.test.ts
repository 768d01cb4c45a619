import fc from 'fast-check';
import {runCleanups} from '../../cleanup';
import {flushPromises} from '../../healthTestContext';
import {DEFAULT_TIME_ZONE, setTimeZone} from '../../time';
import {launchApp, type TestApp} from '../testApp';
import {ACTIVITY_COMMANDS} from './activityCommands';
import {MINUTE_MS} from './calendar';
import {DATA_COMMANDS, restoreLatestBackup, saveBackup} from './dataCommands';
import {DEVICE_COMMANDS} from './deviceCommands';
import {createGoalCommand, GOAL_COMMANDS} from './goalCommands';
import {connectCommand, connectHealth, HEALTH_COMMANDS} from './healthCommands';
import {createModel, type Model} from './Model';
import {PAUSE_COMMANDS} from './pauseCommands';
import {SETTINGS_COMMANDS} from './settingsCommands';
import {verifyHistory, verifyLoadedWeeks, verifyRows} from './verification';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 100);
const TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 1000;

const commandArbitrary = fc.oneof(
  ...GOAL_COMMANDS,
  ...ACTIVITY_COMMANDS,
  ...PAUSE_COMMANDS,
  ...SETTINGS_COMMANDS,
  ...HEALTH_COMMANDS,
  ...DATA_COMMANDS,
  ...DEVICE_COMMANDS,
);

// Most commands need a goal or Health, so most sequences start with both.
const sequenceArbitrary = fc
  .tuple(
    fc.array(createGoalCommand, {maxLength: 3}),
    fc.option(connectCommand),
    fc.array(commandArbitrary, {maxLength: 50, size: 'max'}),
  )
  .map(parts => parts.flat().filter(command => command !== null));

/** A restore into a new database reproduces every week, and the next import adds only new workouts. */
async function verifyRestore(model: Model, app: TestApp) {
  const weeks = await verifyHistory(model.data, app);
  await saveBackup(model, app);
  await restoreLatestBackup(model, app, {isNewDatabase: true});
  expect(await verifyHistory(model.data, app)).toEqual(weeks);
  await connectHealth(model, app);
  await verifyRows(model.data, app);
}

async function resetEnvironment() {
  await runCleanups();
  setTimeZone(DEFAULT_TIME_ZONE);
  // libsql closes its files in finalizers, which run only between macrotasks.
  await flushPromises();
}

test(
  'the app agrees with the model after each command of a random sequence',
  async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async commands => {
      const model = createModel();
      const app = await launchApp();
      for (const command of commands) {
        app.clock.setNow(app.clock.getNow() + MINUTE_MS);
        await command.run(model, app);
        await verifyLoadedWeeks(model.data, app);
      }
      await verifyRows(model.data, app);
      await verifyRestore(model, app);
    });

    await fc.assert(property, {
      numRuns: SEQUENCE_COUNT,
      plugins: [fc.unbiased(), fc.afterEach(resetEnvironment)],
    });
  },
  TIMEOUT_MS,
);
