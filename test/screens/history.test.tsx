import {screen} from '@testing-library/react-native';
import {buildActivity, buildGoal, buildStrengthGoal} from '../builders';
import {buildImportedActivity} from '../healthBuilders';
import {
  fillField,
  getButton,
  openActivity,
  openTab,
  pressButton,
  pressRadio,
  queryButton,
} from '../interactions';
import {renderApp} from '../renderApp';

const INITIAL_STATE = {
  now: '2027-01-14 12:00',
  goals: [buildGoal(), buildStrengthGoal()],
  activities: [
    buildActivity('2027-01-04 07:00'),
    buildImportedActivity('2027-01-11 07:00', {type: 'strength'}),
    buildActivity('2027-01-12 07:00', {type: 'dance', goalId: null}),
  ],
};

function listRowTypes() {
  return screen
    .getAllByRole('button', {name: /credit$/})
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

describe('the list', () => {
  test('is in reverse chronological order', async () => {
    await renderApp(INITIAL_STATE);

    await openTab('History');

    expect(listRowTypes()).toEqual(['Dance', 'Strength', 'Running']);
  });

  test('has an empty state', async () => {
    await renderApp({now: '2027-01-14 12:00'});

    await openTab('History');

    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test.each([
    ['goal', 'Running', ['Running']],
    ['goal', 'Unassigned', ['Dance']],
    ['source', 'Manual', ['Dance', 'Running']],
    ['source', 'Apple Health', ['Strength']],
  ])('filtered by %s %s shows %j', async (filterName, option, expectedTypes) => {
    const app = await renderApp(INITIAL_STATE);
    await openTab('History');

    await pressButton(new RegExp(`^Filter by ${filterName}`));
    await app.answerDialog(option);

    expect(listRowTypes()).toEqual(expectedTypes);
  });

  test('loads past three empty years and collapses them', async () => {
    await renderApp({...INITIAL_STATE, now: '2030-01-16 12:00'});

    await openTab('History');

    expect(await screen.findByText('No activities for 156 weeks')).toBeOnTheScreen();
    expect(listRowTypes()).toEqual(['Dance', 'Strength', 'Running']);
  });

  test('loads older weeks on Retry after a failed read', async () => {
    const app = await renderApp({
      now: '2027-04-14 12:00',
      activities: [buildActivity('2027-01-04 07:00', {goalId: null})],
    });
    app.databaseFile.failReads();
    await openTab('History');

    app.databaseFile.clearFaults();
    await pressButton('Retry');

    expect(await screen.findByText('Running, 40 min')).toBeOnTheScreen();
  });
});

describe('Activity Detail', () => {
  test('keeps the goal when the type of a manual activity is edited', async () => {
    const app = await renderApp(INITIAL_STATE);
    await openActivity(/^Running, 40 min/);

    await pressButton('Edit');
    await pressRadio('Strength');
    await pressButton('Save');

    expect((await app.readTables()).activities[0]).toMatchObject({type: 'strength', goalId: 'running'});
  });

  test('shows an activity that an edit moved beyond the loaded range', async () => {
    await renderApp(INITIAL_STATE);
    await openActivity(/^Running, 40 min/);

    await pressButton('Edit');
    await fillField('Started', '2025-03-03 00:30');
    await pressButton('Save');

    expect(await screen.findByText(/Mar 3, 2025/)).toBeOnTheScreen();
  });

  test('offers neither Edit nor Delete for an imported activity', async () => {
    await renderApp(INITIAL_STATE);

    await openActivity(/Apple Health, Strength/);

    expect([queryButton('Edit'), queryButton('Delete')]).toEqual([null, null]);
    expect(getButton('Hide')).toBeOnTheScreen();
  });

  test('edits the note of an imported activity', async () => {
    await renderApp(INITIAL_STATE);
    await openActivity(/Apple Health, Strength/);

    await pressButton('Add note');
    await fillField('Note', 'New shoes');
    await pressButton('Save');

    expect(screen.getByText('New shoes')).toBeOnTheScreen();
  });
});
