import Papa from 'papaparse';
import {buildActivity, buildGoal} from '../../test/builders';
import {createFakeFiles} from '../../test/fakes/fakeFiles';
import {createTestContext} from '../../test/testContext';
import {setTimeZone} from '../../test/time';
import {createGoalWeekSnapshot} from '../domain/goalWeekSnapshot';
import {exportCsv} from './csvExport';

async function createContext(initialState) {
  const context = await createTestContext({now: '2028-03-01 22:00', goals: [buildGoal()], ...initialState});
  return {...context, files: createFakeFiles()};
}

async function exportRows(initialState) {
  const context = await createContext(initialState);
  await exportCsv(context);
  return Papa.parse(context.files.sharedFiles[0]?.text ?? '', {header: true, skipEmptyLines: true}).data;
}

function exportRun(overrides) {
  return exportRows({activities: [buildActivity('2027-01-04 07:00', overrides)]});
}

test('shares a file with a byte order mark, a header and CRLF line endings', async () => {
  const activity = buildActivity('2027-01-04 07:00', {durationMin: 30, customLabel: 'Trail', note: 'Easy'});
  const context = await createContext({activities: [activity]});

  await exportCsv(context);

  expect(context.files.sharedFiles).toEqual([
    {
      name: 'flexible-fitness-activities-2028-03-01.csv',
      text:
        '\uFEFFStart,UTC offset,Type,Label,Minutes,Goal,Credit,Source,Note\r\n' +
        '2027-01-04 07:00,UTC-05:00,running,Trail,30,Running,0.85,manual,Easy\r\n',
    },
  ]);
});

test.each([
  ['America/New_York', '2027-11-07T05:30Z', '2027-11-07 01:30', 'UTC-04:00'],
  ['America/New_York', '2027-11-07T06:30Z', '2027-11-07 01:30', 'UTC-05:00'],
  ['America/St_Johns', '2027-01-05T00:00Z', '2027-01-04 20:30', 'UTC-03:30'],
  ['Asia/Kathmandu', '2027-01-05T00:00Z', '2027-01-05 05:45', 'UTC+05:45'],
  ['Europe/London', '2027-01-05T00:00Z', '2027-01-05 00:00', 'UTC+00:00'],
])('in %s, writes %s as %s %s', async (timeZone, instant, start, offset) => {
  setTimeZone(timeZone);

  expect(await exportRun({startAt: Date.parse(instant)})).toMatchObject([
    {Start: start, 'UTC offset': offset},
  ]);
});

test.each([
  [10, '0.00'],
  [25, '0.78'],
  [60, '1.00'],
])('writes the credit of %i minutes as %s', async (durationMin, credit) => {
  expect(await exportRun({durationMin})).toMatchObject([{Credit: credit}]);
});

test('calculates credit from the targets of each week, for the stored weekStartDay', async () => {
  const rows = await exportRows({
    settings: {weekStartDay: 7},
    goals: [buildGoal({minMinutes: 45, idealMinutes: 60})],
    goalWeekSnapshots: [createGoalWeekSnapshot(buildGoal(), '2027-01-03')],
    activities: [buildActivity('2027-01-10 00:00'), buildActivity('2027-01-09 23:59')],
  });

  expect(rows).toMatchObject([
    {Start: '2027-01-09 23:59', Credit: '1.00'},
    {Start: '2027-01-10 00:00', Credit: '0.00'},
  ]);
});

test('leaves Goal and Credit empty for an Unassigned activity', async () => {
  expect(await exportRun({goalId: null})).toMatchObject([{Goal: '', Credit: ''}]);
});

test('omits hidden activities', async () => {
  expect(await exportRun({hidden: true})).toEqual([]);
});

test.each(['朝ラン 🏃‍♀️ جري', 'a, "b"; c', 'first\nsecond\r\nthird', '5 + 5 = 10'])(
  'preserves the note %j',
  async note => {
    expect(await exportRun({note})).toMatchObject([{Note: note}]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '\t=1', ' =1', '＝1'])(
  'prefixes the formula-like note %j with an apostrophe',
  async note => {
    expect(await exportRun({note})).toMatchObject([{Note: `'${note}`}]);
  },
);

test('prefixes a formula-like goal name and label with an apostrophe', async () => {
  const rows = await exportRows({
    goals: [buildGoal({id: 'running', name: '+10k'})],
    activities: [buildActivity('2027-01-04 07:00', {customLabel: '@home'})],
  });

  expect(rows).toMatchObject([{Goal: "'+10k", Label: "'@home"}]);
});

test('returns cancelled when the share is cancelled', async () => {
  const context = await createContext({});
  context.files.setShareOutcome('cancelled');

  expect(await exportCsv(context)).toBe('cancelled');
});

test('does not extend the loaded range', async () => {
  const context = await createContext({activities: [buildActivity('2027-01-04 07:00')]});

  await exportCsv(context);

  expect(context.store.hasActivitiesLoadedSince('2027-06-01')).toBe(false);
});
