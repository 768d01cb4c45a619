import {screen} from '@testing-library/react-native';
import {createPauseInterval} from '../../src/domain/pauseInterval';
import {buildActivity, buildGoal, buildStrengthGoal} from '../builders';
import {openTab, pressButton} from '../interactions';
import {renderApp} from '../renderApp';

const INITIAL_STATE = {
  now: '2027-01-08 12:00',
  goals: [buildGoal()],
  activities: ['04', '05', '06'].map(day => buildActivity(`2027-01-${day} 07:00`, {durationMin: 20})),
};

test('says why a met goal scores 70', async () => {
  await renderApp(INITIAL_STATE);

  await pressButton('Idem Score, 70 out of 100');

  expect(screen.getAllByText('0.70 credit')).toHaveLength(3);
  expect(screen.getByText(/^You met this goal\. .* add up to 2\.10 of 3 credits\.$/)).toBeOnTheScreen();
});

test('shows the score after one more session in the current week', async () => {
  await renderApp(INITIAL_STATE);

  await pressButton(/^Idem Score/);

  expect(screen.getByText('One more 20 min session: score 93')).toBeOnTheScreen();
  expect(screen.getByText('One more 40 min session: score 100')).toBeOnTheScreen();
});

test("shows each goal's share", async () => {
  await renderApp({...INITIAL_STATE, goals: [buildGoal(), buildStrengthGoal()]});

  await pressButton('Idem Score, 35 out of 100');

  expect(screen.getByText('35 of 50 points')).toBeOnTheScreen();
  expect(screen.getByText('0 of 50 points')).toBeOnTheScreen();
});

test('says why a goal that was paused mid-week still counts', async () => {
  await renderApp({
    ...INITIAL_STATE,
    pauseIntervals: [createPauseInterval('running', {startDate: '2027-01-07', endDate: null})],
  });

  await pressButton(/^Idem Score/);

  expect(screen.getByText(/^Paused for part of this week/)).toBeOnTheScreen();
});

test("opens from an ended week's header in History, without a projection", async () => {
  await renderApp({...INITIAL_STATE, now: '2027-01-12 12:00'});
  await openTab('History');

  await pressButton('Jan 4 – Jan 10, Score 70');

  expect(screen.getByText('70 of 100 points')).toBeOnTheScreen();
  expect(screen.queryByText(/^One more/)).toBeNull();
});
