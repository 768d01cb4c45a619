import {v4 as createUuid} from 'uuid';
import {logActivity} from '../src/actions/activities';
import {createGoal, editGoal} from '../src/actions/goals';
import {addPauseInterval} from '../src/actions/pauses';
import {completeOnboarding} from '../src/actions/settings';
import {getPrimaryKind, type GoalInput} from '../src/domain/goal';
import {getGoalStatus} from '../src/domain/goalTimeline';
import {combineDateAndTime, getIsoWeekday, getLocalDate} from '../src/domain/localDate';
import {addWeeks, getWeek, listWeekDates, listWeeks} from '../src/domain/week';
import type {AppStore} from '../src/store/AppStore';
import {requireGoalTimeline} from '../src/store/queries/records';
import {createFakeClock} from '../test/fakes/fakeClock';

const WEEK_COUNT = 26;

const DEMO_GOALS: (GoalInput & {weekdays: number[]; time: string})[] = [
  {
    name: 'Running',
    activityTypes: ['running'],
    minMinutes: 20,
    idealMinutes: 40,
    perWeek: 2,
    weekdays: [1, 3, 6],
    time: '07:05',
  },
  {
    name: 'Strength',
    activityTypes: ['strength'],
    minMinutes: 30,
    idealMinutes: 45,
    perWeek: 2,
    weekdays: [2, 5],
    time: '18:10',
  },
  {
    name: 'Mobility',
    activityTypes: ['mobility'],
    minMinutes: 10,
    idealMinutes: 20,
    perWeek: 2,
    weekdays: [1, 3],
    time: '21:15',
  },
  {
    name: 'Dance',
    activityTypes: ['dance'],
    minMinutes: 30,
    idealMinutes: 60,
    perWeek: 1,
    weekdays: [4],
    time: '19:30',
  },
];

/** Cycled through as a share of `idealMinutes`. Zero skips the session. */
const DURATION_FACTORS = [1, 0.75, 1, 0, 1.1, 0.8, 1, 1, 0.4, 1, 0.7, 1.2, 0, 1, 0.9, 1, 1];

/** Writes half a year of history that ends at `now` into an empty store. */
export async function loadDemoData(store: AppStore, now: number): Promise<void> {
  const currentWeek = getWeek(getLocalDate(now), 1);
  const clock = createFakeClock(addWeeks(currentWeek, 1 - WEEK_COUNT).startMs);
  const context = {store, clock};
  const goalIds = DEMO_GOALS.map(goal => goal.name);

  await completeOnboarding(context, 1);
  for (const goal of DEMO_GOALS) {
    clock.setNow(clock.getNow() + 1);
    await createGoal(context, goal.name, goal);
  }
  await addPauseInterval(context, goalIds, addWeeks(currentWeek, -3));
  await addPauseInterval(context, ['Dance'], {
    startDate: addWeeks(currentWeek, -1).startDate,
    endDate: addWeeks(currentWeek, 2).endDate,
  });
  clock.setNow(addWeeks(currentWeek, -5).startMs);
  await editGoal(context, 'Running', {perWeek: 3});
  clock.setNow(now);

  const sessions = listWeeks(currentWeek, WEEK_COUNT)
    .flatMap(listWeekDates)
    .flatMap(date =>
      DEMO_GOALS.filter(goal => goal.weekdays.includes(getIsoWeekday(date))).map(goal => ({goal, date})),
    )
    .filter(({goal, date}) => getGoalStatus(requireGoalTimeline(store, goal.name), date) === 'active');
  for (const [index, {goal, date}] of sessions.entries()) {
    const startAt = combineDateAndTime(date, goal.time);
    const durationMin = Math.round(
      goal.idealMinutes * (DURATION_FACTORS[index % DURATION_FACTORS.length] ?? 0),
    );
    if (durationMin > 0 && startAt < now) {
      await logActivity(context, createUuid(), {...getPrimaryKind(goal), startAt, durationMin, note: null});
    }
  }
}
