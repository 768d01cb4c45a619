import {fireEvent, screen} from '@testing-library/react-native';
import {buildActivity, buildGoal, buildStrengthGoal} from '../builders';
import {buildImportedActivity} from '../healthBuilders';
import {advanceTime, fillField, getButton, pressButton, pressRadio} from '../interactions';
import {renderApp} from '../renderApp';

async function renderLogForm(overrides = {}) {
  const app = await renderApp({
    now: '2027-01-11 12:00',
    goals: [buildGoal(), buildStrengthGoal()],
    ...overrides,
  });
  await pressButton('Log activity');
  return app;
}

function getDurationField() {
  return screen.getByLabelText('Duration in minutes');
}

describe('defaults', () => {
  test('come from the first active goal when nothing was logged', async () => {
    await renderLogForm();

    expect(screen.getByRole('radio', {name: 'Running'})).toBeChecked();
    expect(getDurationField()).toHaveDisplayValue('40');
  });

  test('come from the last manual entry, however old, and not from an import', async () => {
    await renderLogForm({
      activities: [
        buildActivity('2026-03-02 07:00', {type: 'strength', durationMin: 25}),
        buildImportedActivity('2027-01-11 07:00', {type: 'walking', goalId: null}),
      ],
    });

    expect(screen.getByRole('radio', {name: 'Strength'})).toBeChecked();
    expect(getDurationField()).toHaveDisplayValue('25');
  });
});

describe('duration', () => {
  test.each([
    ['Minimum 20', '20'],
    ['Ideal 40', '40'],
    ['Increase duration in minutes', '35'],
    ['Decrease duration in minutes', '30'],
  ])('"%s" changes 32 to %s', async (label, expectedText) => {
    await renderLogForm();
    await fillField('Duration in minutes', '32');

    await pressButton(label);

    expect(getDurationField()).toHaveDisplayValue(expectedText);
  });

  test.each([
    ['30', 'Counts toward Running with 0.85 credit'],
    ['25', 'Counts toward Running with 0.78 credit'],
    ['٤٥', 'Counts toward Running with 1.00 credit'],
    ['10', /kept in your history, but earns no credit/],
  ])('%s previews %s', async (text, expectedPreview) => {
    await renderLogForm();

    await fillField('Duration in minutes', text);

    expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
  });
});

describe('start', () => {
  test('follows the clock until it is changed', async () => {
    const app = await renderLogForm();

    await app.setTime('2027-01-12 07:30');

    expect(screen.getByLabelText('Started')).toHaveDisplayValue('2027-01-12 07:30');
  });

  test('"Just finished" is now minus the duration, also after the duration changes', async () => {
    await renderLogForm();

    await pressButton('Just finished');
    await fillField('Duration in minutes', '25');

    expect(screen.getByLabelText('Started')).toHaveDisplayValue('2027-01-11 11:35');
  });

  test('"Yesterday" keeps the time of day', async () => {
    await renderLogForm();

    await pressButton('Yesterday');

    expect(screen.getByLabelText('Started')).toHaveDisplayValue('2027-01-10 12:00');
  });

  test('in an earlier week is named in the toast', async () => {
    await renderLogForm();

    await pressButton('Yesterday');
    await pressButton('Save');

    expect(screen.getByText('Logged 40 min Running in the week of Jan 4')).toBeOnTheScreen();
  });
});

describe('goal', () => {
  test('follows the type', async () => {
    await renderLogForm();

    await pressRadio('Strength');

    expect(getButton('Goal, Strength')).toBeOnTheScreen();
  });

  test('follows a custom label', async () => {
    await renderLogForm({goals: [buildGoal(), buildGoal({name: 'Tennis', activityTypes: ['Tennis']})]});

    await pressRadio('Other');
    await fillField('Activity name', 'tennis ');

    expect(getButton('Goal, Tennis')).toBeOnTheScreen();
  });

  test.each([
    ['mobility', 0],
    ['Yoga', 1],
  ])('for %s makes Other suggest Yoga %i times', async (activityType, expectedCount) => {
    await renderLogForm({goals: [buildGoal(), buildGoal({name: 'Stretch', activityTypes: [activityType]})]});

    await pressRadio('Other');

    expect(screen.queryAllByRole('button', {name: 'Use Yoga'})).toHaveLength(expectedCount);
  });

  test("keeps the user's choice when the type changes", async () => {
    const app = await renderLogForm();

    await pressButton('Goal, Running');
    await app.answerDialog('Unassigned');
    await pressRadio('Strength');
    await pressButton('Save');

    expect((await app.readTables()).activities).toMatchObject([{type: 'strength', goalId: null}]);
  });
});

describe('Save', () => {
  test.each([
    ['Duration in minutes', '721', 'Enter a whole number from 1 to 720.'],
    ['Duration in minutes', '', 'Enter a whole number from 1 to 720.'],
    ['Started', '2027-01-11 12:06', /5 minutes from now/],
    ['Note', 'x'.repeat(201), 'Keep the note to 200 characters.'],
  ])('with an invalid "%s" shows its error and keeps the text (%#)', async (label, text, expectedError) => {
    await renderLogForm();

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert', {name: expectedError})).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('shows a failed write inside the sheet and keeps the form', async () => {
    const app = await renderLogForm();
    await fillField('Note', 'Windy');
    app.databaseFile.failWrites();

    await pressButton('Save');

    expect(screen.getByRole('alert', {name: "Couldn't save, try again"})).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
  });

  test('announces a failed write', async () => {
    const app = await renderLogForm();
    app.databaseFile.failWrites();

    await pressButton('Save');

    expect(app.accessibility.announcements).toEqual(["Couldn't save, try again"]);
  });

  test('stores one activity on a retry after a failed write', async () => {
    const app = await renderLogForm();
    app.databaseFile.failWrites();
    await pressButton('Save');

    app.databaseFile.clearFaults();
    await pressButton('Save');

    expect((await app.readTables()).activities).toHaveLength(1);
  });

  test('stores one activity on a double tap', async () => {
    const app = await renderLogForm();
    const button = getButton('Save');

    await fireEvent.press(button);
    await fireEvent.press(button);
    await advanceTime();

    expect((await app.readTables()).activities).toHaveLength(1);
  });
});

describe('Cancel', () => {
  test('closes an unchanged form without a question', async () => {
    await renderLogForm();

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test.each([
    ['Keep editing', 1],
    ['Discard', 0],
  ])('on a changed form, followed by "%s", leaves %i form open', async (label, expectedCount) => {
    const app = await renderLogForm();
    await fillField('Note', 'Windy');

    await pressButton('Cancel');
    await app.answerDialog(label);

    expect(screen.queryAllByDisplayValue('Windy')).toHaveLength(expectedCount);
  });
});
