import {screen} from '@testing-library/react-native';
import {buildRawWorkout} from '../healthBuilders';
import {
  advanceTime,
  DISTINCT_TAP_DELAY_MS,
  getButton,
  openTab,
  pressButton,
  pressRadio,
} from '../interactions';
import {renderApp} from '../renderApp';

async function renderHealthStep() {
  const app = await renderApp({
    now: '2027-01-06 08:00',
    settings: {onboarded: false},
    healthRecords: {workouts: [buildRawWorkout('2027-01-04 07:00')]},
  });
  for (const label of ['Next', 'Next', 'Next']) await pressButton(label);
  return app;
}

test('Skip does not request Health permission', async () => {
  const app = await renderHealthStep();

  await pressButton('Skip');
  await pressButton('Get started');

  expect(app.healthKit.getRequestedPermissions()).toBeNull();
});

test('a double tap on the last Next does not request Health permission', async () => {
  const app = await renderHealthStep();

  await pressButton('Connect Health');

  expect(app.healthKit.getRequestedPermissions()).toBeNull();
});

test('Connect Health imports recent workouts', async () => {
  await renderHealthStep();
  await advanceTime(DISTINCT_TAP_DELAY_MS);

  await pressButton('Connect Health');
  await pressButton('Get started');
  await openTab('History');

  expect(getButton(/^Running, 40 min, .*Apple Health, Unassigned/)).toBeOnTheScreen();
});

test('the selected week start is stored across a relaunch', async () => {
  const app = await renderHealthStep();
  await pressButton('Skip');

  await pressRadio('Sunday');
  await pressButton('Get started');
  await app.relaunchApp();
  await openTab('Settings');

  expect(getButton('Week starts on, Sunday')).toBeOnTheScreen();
});

test('a failed write keeps the last step open', async () => {
  const app = await renderHealthStep();
  await pressButton('Skip');
  app.databaseFile.failWrites();

  await pressButton('Get started');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Monday'})).toBeChecked();
});
