import {screen} from '@testing-library/react-native';
import {buildActivity, buildStrengthGoal} from '../builders';
import {fillField, getButton, openTab, pressButton} from '../interactions';
import {renderApp} from '../renderApp';

const LOG_URL = 'flexiblefitness://log?type=running&minutes=30';
const TODAY_URL = 'flexiblefitness://today';
const INITIAL_STATE = {now: '2027-01-04 12:00', goals: [buildStrengthGoal()]};

function readForm() {
  return [
    screen.getByRole('radio', {checked: true}).props.accessibilityLabel,
    screen.getByLabelText('Duration in minutes').props.value,
  ];
}

test('a log link fills the form on a cold start', async () => {
  await renderApp({...INITIAL_STATE, launchUrl: LOG_URL});

  expect(readForm()).toEqual(['Running', '30']);
});

test.each([
  [LOG_URL, ['Running', '30']],
  ['FlexibleFitness://Log/?minutes=%D9%A3%D9%A0&type=Running%20', ['Running', '30']],
  ['flexiblefitness://log?type=hiit', ['HIIT', '40']],
  ['flexiblefitness://log', ['Strength', '40']],
])('%s fills the form with %j on a warm start', async (url, expectedForm) => {
  const app = await renderApp(INITIAL_STATE);

  await app.openUrl(url);

  expect(readForm()).toEqual(expectedForm);
});

test('a repeated log link opens one form', async () => {
  const app = await renderApp({...INITIAL_STATE, launchUrl: LOG_URL});

  await app.openUrl(LOG_URL);
  await pressButton('Save');

  expect(screen.queryByLabelText('Duration in minutes')).toBeNull();
});

test('a log link saves nothing', async () => {
  const app = await renderApp({...INITIAL_STATE, launchUrl: LOG_URL});

  expect((await app.readTables()).activities).toEqual([]);
});

test.each([
  'type=flying&minutes=30',
  'type=running&minutes=721',
  'minutes=1.5',
  'minutes',
  'type=%E0%A4%A',
  'mins=30',
  'minutes=10&minutes=20',
])('the parameters %s give the default form with a message', async query => {
  const app = await renderApp(INITIAL_STATE);

  await app.openUrl(`flexiblefitness://log?${query}`);

  expect(readForm()).toEqual(['Strength', '40']);
  expect(screen.getByRole('alert', {name: /^That link/})).toBeOnTheScreen();
});

test('a link before onboarding leads to onboarding', async () => {
  await renderApp({now: '2027-01-04 12:00', settings: {onboarded: false}, launchUrl: LOG_URL});

  expect(getButton('Next')).toBeOnTheScreen();
});

test('the today link leads to the root of Today from another tab', async () => {
  const app = await renderApp(INITIAL_STATE);
  await pressButton('Trends');
  await openTab('Settings');

  await app.openUrl(TODAY_URL);

  expect(getButton(/^Idem Score/)).toBeOnTheScreen();
});

test('the today link asks before it discards a changed form', async () => {
  const app = await renderApp(INITIAL_STATE);
  await pressButton('Log activity');
  await fillField('Note', 'Windy');

  await app.openUrl(TODAY_URL);
  await app.answerDialog('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
});

test('a form that finishes saving closes itself, and not the form of a link that arrived meanwhile', async () => {
  const app = await renderApp({
    now: '2027-01-04 12:00',
    activities: [buildActivity('2027-01-04 07:00', {goalId: null})],
  });
  await pressButton('Create your first goal');
  await pressButton(/^Easy runs/);
  await pressButton('Save');

  await app.openUrl(LOG_URL);
  await app.answerDialog('Assign');

  expect(readForm()).toEqual(['Running', '30']);
});
