import fc from 'fast-check';
import range from 'lodash/range';
import {buildActivity} from '../../test/builders';
import {buildSampleBackup} from '../../test/sampleBackup';
import {parseBackup, serializeBackup} from './backupCodec';

async function buildEditedText(editDocument) {
  const document = JSON.parse(await serializeBackup(buildSampleBackup()));
  editDocument(document);
  return JSON.stringify(document);
}

function buildTextWithValue(tableName, rowIndex, column, value) {
  return buildEditedText(({tables}) => {
    const {columns, rows} = tables[tableName];
    rows[rowIndex][columns.indexOf(column)] = value;
  });
}

async function expectProblem(text, problem) {
  await expect(parseBackup(text)).rejects.toHaveProperty('problem', problem);
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a valid file', () => {
  test.each([
    ['a byte order mark', (text: string) => `\uFEFF${text}`],
    ['indentation', text => JSON.stringify(JSON.parse(text), null, 2)],
    [
      'CRLF line endings',
      text => `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n'),
    ],
    ['reversed keys', text => JSON.stringify(JSON.parse(text, reverseKeys))],
  ])('parses to the same backup with %s', async (_description, convertText) => {
    const text = convertText(await serializeBackup(buildSampleBackup()));

    expect(await parseBackup(text)).toEqual(buildSampleBackup());
  });

  test('parses to the same backup with reversed columns', async () => {
    const text = await buildEditedText(({tables: {activities}}) => {
      for (const values of [activities.columns, ...activities.rows]) values.reverse();
    });

    expect(await parseBackup(text)).toEqual(buildSampleBackup());
  });

  test('preserves any note', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({unit: 'binary', maxLength: 200, size: 'max'}), async note => {
        const backup = buildSampleBackup({activities: [buildActivity('2027-01-04 07:00', {note})]});

        expect(await parseBackup(await serializeBackup(backup))).toEqual(backup);
      }),
    );
  });

  test('may have adjacent pause intervals', async () => {
    const {tables} = await parseBackup(
      await buildTextWithValue('pauseIntervals', 0, 'endDate', '2027-01-24'),
    );

    expect(tables.pauseIntervals).toHaveLength(2);
  });
});

describe('an invalid document', () => {
  test.each([
    ['', 'empty'],
    ['\uFEFF\r\n', 'empty'],
    ['Start,Type\r\n', 'notBackup'],
    ['null', 'notBackup'],
    ['[]', 'notBackup'],
    ['{"format":"other-app","version":9}', 'notBackup'],
    ['{"format":"flexible-fitness-backup","version":999}', 'newerVersion'],
  ])('rejects %j as %s', async (text, cause) => {
    await expectProblem(text, {cause});
  });

  test.each([{version: 0}, {createdAt: null}, {createdAt: 1_800_000_000}, {tables: {meals: {}}}])(
    'rejects the header value %j',
    async values => {
      const text = await buildEditedText(document => Object.assign(document, values));

      await expectProblem(text, {cause: 'invalidHeader'});
    },
  );

  test('rejects every truncation after the format name as invalidJson', async () => {
    const text = await serializeBackup(buildSampleBackup());

    for (const length of range(text.indexOf(','), text.length)) {
      await expectProblem(text.slice(0, length), {cause: 'invalidJson'});
    }
  });

  test.each([
    ['is absent', tables => delete tables.goals],
    ['lacks a column', tables => tables.goals.columns.pop()],
    ['has an unknown column', tables => tables.goals.columns.splice(0, 1, 'color')],
    ['repeats a column', tables => tables.goals.columns.push('name')],
  ])('rejects a table that %s', async (_description, editTables) => {
    const text = await buildEditedText(({tables}) => editTables(tables));

    await expectProblem(text, {cause: 'invalidTable', tableName: 'goals'});
  });

  test('rejects a file without a settings row', async () => {
    const text = await serializeBackup(buildSampleBackup({settings: []}));

    await expectProblem(text, {cause: 'invalidTable', tableName: 'settings'});
  });
});

describe('an invalid row', () => {
  test('rejects a row with fewer values than columns', async () => {
    const text = await buildEditedText(({tables}) => tables.activities.rows[2].pop());

    await expectProblem(text, {cause: 'invalidRow', tableName: 'activities', rowIndex: 2});
  });

  test.each(['goals', 'goalWeekSnapshots', 'pauseIntervals', 'activities'])(
    'rejects a duplicate id in %s',
    async tableName => {
      const text = await buildEditedText(({tables}) =>
        tables[tableName].rows.unshift(tables[tableName].rows[0]),
      );

      await expectProblem(text, {cause: 'duplicateId', tableName, rowIndex: 1});
    },
  );

  test('rejects a duplicate externalId', async () => {
    const text = await buildTextWithValue('activities', 4, 'externalId', 'A1');

    await expectProblem(text, {cause: 'duplicateId', tableName: 'activities', rowIndex: 4});
  });

  test.each([
    ['goalWeekSnapshots', 0, 'goalId'],
    ['pauseIntervals', 1, 'goalId'],
    ['activities', 7, 'goalId'],
    ['activities', 2, 'formerGoalId'],
  ])('rejects an unknown goal in %s[%i].%s', async (tableName, rowIndex, column) => {
    const text = await buildTextWithValue(tableName, rowIndex, column, 'unknown');

    await expectProblem(text, {cause: 'missingGoal', tableName, rowIndex});
  });

  test('rejects a pause whose endDate overlaps the next pause', async () => {
    const text = await buildTextWithValue('pauseIntervals', 0, 'endDate', '2027-01-25');

    await expectProblem(text, {cause: 'overlappingPause', tableName: 'pauseIntervals', rowIndex: 1});
  });

  test.each([
    ['settings', 0, 'weekStartDay', 8],
    ['settings', 0, 'reminderTime', '24:00'],
    ['goals', 1, 'perWeek', 15],
    ['goals', 1, 'idealMinutes', 19],
    ['goals', 1, 'activityTypes', []],
    ['goalWeekSnapshots', 0, 'weekStart', '2027-02-30'],
    ['pauseIntervals', 0, 'endDate', '2027-01-10'],
    ['activities', 7, 'durationMin', 0],
    ['activities', 7, 'durationMin', 721],
    ['activities', 7, 'durationMin', '40'],
    ['activities', 7, 'startAt', 1_800_000_000],
    ['activities', 7, 'type', 'swimming'],
  ])('rejects the out-of-range value %s[%i].%s = %j', async (tableName, rowIndex, column, value) => {
    const text = await buildTextWithValue(tableName, rowIndex, column, value);

    await expectProblem(text, {cause: 'invalidValue', tableName, rowIndex, column, value});
  });

  test.each([
    ['a snapshot id that is not derived', 'goalWeekSnapshots', 0, 'id', 'snapshot'],
    ['a pause id that is not derived', 'pauseIntervals', 0, 'id', 'pause'],
    ['an imported id that is not derived', 'activities', 4, 'id', 'health-C3'],
    ['an imported activity without externalId', 'activities', 3, 'externalId', null],
    ['a manual activity with externalId', 'activities', 0, 'externalId', 'C3'],
    ['an assignment to a deleted goal', 'activities', 0, 'goalId', 'dance'],
    ['a formerGoalId that is not deleted', 'activities', 2, 'formerGoalId', 'running'],
    ['a formerGoalId on an assigned activity', 'activities', 0, 'formerGoalId', 'dance'],
  ])('rejects %s', async (_description, tableName, rowIndex, column, value) => {
    const text = await buildTextWithValue(tableName, rowIndex, column, value);

    await expectProblem(text, {cause: 'invalidValue', tableName, rowIndex, column, value});
  });
});
