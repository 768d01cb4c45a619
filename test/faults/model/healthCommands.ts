import fc from 'fast-check';
import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {formatHealthKitDate} from '../../healthBuilders';
import {readTables, type TestApp} from '../testApp';
import {getDate, MINUTE_MS, shiftDate} from './calendar';
import {defineCommand} from './command';
import type {Model, ModelActivity} from './Model';
import {findAssignedGoalId, getEndAt, isCopyOfStoredWorkout} from './reference';

// Workouts start in the first 15 minutes of a slot, so that copies share a date in every time zone. Otherwise
// the copy that the older import keeps would depend on the boundaries of its ranges.
const SLOT_MS = 180 * MINUTE_MS;
const SLOTS_PER_DAY = 8;

function convertToRawWorkout(workout: ModelActivity) {
  return {
    id: workout.id.replace('health-', ''),
    activityName: workout.customLabel ?? 'Running',
    start: formatHealthKitDate(workout.startAt),
    end: formatHealthKitDate(getEndAt(workout)),
    duration: workout.durationMin * 60,
    sourceId: workout.sourceId,
  };
}

/** Adds the workouts since `requiredDate`. An import may reach further back, so the app's rows decide the rest. */
async function addImportedWorkouts({data, workouts}: Model, app: TestApp, requiredDate: string) {
  const storedIds = (await readTables(app)).activities.map(activity => activity.id);
  const newActivities = differenceBy(workouts, data.activities, 'id')
    .filter(({startAt}) => startAt < app.clock.getNow())
    .filter(({id, startAt}) => getDate(startAt) >= requiredDate || storedIds.includes(id))
    .map(workout => ({...workout}));

  for (const activity of sortBy(newActivities, [({durationMin}) => -durationMin, 'startAt', 'id'])) {
    activity.isCopy = isCopyOfStoredWorkout(data, activity);
    activity.hidden = activity.isCopy;
    data.activities.push(activity);
  }
  for (const activity of sortBy(newActivities, ['startAt', 'id'])) {
    activity.goalId = findAssignedGoalId(data, activity);
  }
}

/** Updates the model after the app's routine import. */
async function applyRoutineImport(model: Model, app: TestApp) {
  const {settings} = model.data;
  if (!settings.healthImportEnabled) return;
  const now = app.clock.getNow();
  settings.healthConnected = model.isHealthAllowed && model.workouts.some(workout => workout.startAt < now);
  if (!settings.healthConnected) return;
  await addImportedWorkouts(model, app, shiftDate(getDate(Math.min(settings.lastImportAt ?? now, now)), -28));
  settings.lastImportAt = now;
}

export async function connectHealth(model: Model, app: TestApp): Promise<void> {
  await app.importer.connectHealth();
  model.data.settings.healthImportEnabled = true;
  model.undo = undefined;
  await applyRoutineImport(model, app);
}

export const connectCommand = defineCommand('connectHealth', {}, connectHealth);

const disconnectCommand = defineCommand('disconnectHealth', {}, async (model, app) => {
  await app.importer.disconnectHealth();
  Object.assign(model.data.settings, {healthImportEnabled: false, healthConnected: false});
  model.undo = undefined;
});

// The routine import also runs on foreground, so it does not end the Undo offer.
export async function importWorkouts(model: Model, app: TestApp): Promise<void> {
  await app.importer.importWorkouts();
  await applyRoutineImport(model, app);
}

const importOlderCommand = defineCommand('importOlderWorkouts', {}, async (model, app) => {
  await app.importer.importOlderWorkouts();
  if (model.data.settings.healthImportEnabled && model.isHealthAllowed) {
    await addImportedWorkouts(model, app, '2000-01-01');
  }
});

const setAccessCommand = defineCommand(
  'setHealthAccess',
  {isAllowed: fc.boolean()},
  (model, app, {isAllowed}) => {
    app.healthKit.setMode(isAllowed ? 'allowed' : 'denied');
    model.isHealthAllowed = isAllowed;
  },
);

const recordingArbitrary = fc.record({
  sourceId: fc.constantFrom('watch', 'strava', 'garmin'),
  delayMin: fc.nat(14),
  durationMin: fc.integer({min: 1, max: 60}),
});

const addWorkoutCommand = defineCommand(
  'addHealthWorkout',
  {
    kind: fc.constantFrom(
      {type: 'running', customLabel: null},
      {type: 'running', customLabel: null},
      {type: 'mobility', customLabel: 'Yoga'},
      {type: 'other', customLabel: 'Tennis'},
    ),
    slotsAgo: fc.oneof(fc.nat(1), fc.nat(30 * SLOTS_PER_DAY), fc.nat(100 * SLOTS_PER_DAY)),
    recordings: fc.array(recordingArbitrary, {minLength: 1, maxLength: 3}),
  },
  (model, app, {kind, slotsAgo, recordings}) => {
    const slotIndex = Math.floor(app.clock.getNow() / SLOT_MS) - slotsAgo;
    const workouts = recordings.map(({sourceId, delayMin, durationMin}): ModelActivity => ({
      ...kind,
      id: ['health', slotIndex, kind.type, sourceId, delayMin, durationMin].join('-'),
      source: 'health',
      sourceId,
      startAt: slotIndex * SLOT_MS + delayMin * MINUTE_MS,
      durationMin,
      goalId: null,
      formerGoalId: null,
      note: null,
      hidden: false,
      isCopy: false,
      distinctActivityIds: [],
    }));
    model.workouts = unionBy(model.workouts, workouts, 'id');
    app.healthKit.setRecords({workouts: model.workouts.map(convertToRawWorkout)});
  },
);

export const HEALTH_COMMANDS = [
  {weight: 7, arbitrary: addWorkoutCommand},
  {weight: 7, arbitrary: defineCommand('importWorkouts', {}, importWorkouts)},
  {weight: 2, arbitrary: importOlderCommand},
  {weight: 2, arbitrary: connectCommand},
  {weight: 1, arbitrary: disconnectCommand},
  {weight: 1, arbitrary: setAccessCommand},
];
