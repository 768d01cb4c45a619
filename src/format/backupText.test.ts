import {formatBackupProblem} from './backupText';

const THIRD_ACTIVITY = {tableName: 'activities', rowIndex: 2} as const;

test.each([
  [{cause: 'tooLarge'}, 'larger than 50 MB'],
  [{cause: 'unreadable'}, 'couldn’t be read as text'],
  [{cause: 'empty'}, 'is empty'],
  [{cause: 'notBackup'}, 'isn’t a Flexible Fitness backup'],
  [{cause: 'invalidJson'}, 'cut off'],
  [{cause: 'newerVersion'}, 'newer version'],
  [{cause: 'invalidHeader'}, 'version, date or list of contents'],
  [{cause: 'invalidTable', tableName: 'pauseIntervals'}, 'its pauses are missing'],
  [{cause: 'invalidRow', ...THIRD_ACTIVITY}, 'activity 3 has missing or extra values'],
  [{cause: 'duplicateId', ...THIRD_ACTIVITY}, 'activity 3 has the same ID'],
  [{cause: 'missingGoal', ...THIRD_ACTIVITY}, 'activity 3 belongs to a goal that isn’t in the file'],
  [{cause: 'overlappingPause', tableName: 'pauseIntervals', rowIndex: 0}, 'pause 1 overlaps'],
  [{cause: 'invalidValue', ...THIRD_ACTIVITY, column: 'durationMin', value: 721}, '“durationMin” is 721'],
  [{cause: 'invalidValue', ...THIRD_ACTIVITY, column: 'type', value: null}, '“type” is empty'],
] as const)('describes %j with %j', (problem, expectedText) => {
  expect(formatBackupProblem(problem)).toContain(expectedText);
});

test('truncates a long value', () => {
  const text = formatBackupProblem({
    cause: 'invalidValue',
    ...THIRD_ACTIVITY,
    column: 'note',
    value: 'x'.repeat(999),
  });

  expect(text).toContain(`(“note” is "${'x'.repeat(38)}…)`);
});
