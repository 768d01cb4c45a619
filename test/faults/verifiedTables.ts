import sortBy from 'lodash/sortBy';
import {getLocalDate} from '../../src/domain/localDate';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {listWeeks} from '../../src/domain/week';
import {getContainingWeek} from '../../src/store/queries/weeks';
import {buildGoalTimelines} from '../../src/store/recordCache';
import type {Tables} from '../../src/store/tables';
import {readTables, type TestApp} from './testApp';

const VERIFIED_WEEK_COUNT = 26;

/** Reads every row from SQLite, and asserts that the store agrees. It does not extend the loaded range. */
export async function readVerifiedTables(app: TestApp): Promise<Tables> {
  const {store, clock} = app;
  const tables = await readTables(app);
  expect(store.getSettings()).toEqual(tables.settings[0] ?? DEFAULT_SETTINGS);
  expect(store.getGoalTimelines()).toEqual(buildGoalTimelines(tables));

  const weeks = listWeeks(getContainingWeek(store, getLocalDate(clock.getNow())), VERIFIED_WEEK_COUNT);
  for (const week of weeks.filter(({startDate}) => store.hasActivitiesLoadedSince(startDate))) {
    const activities = tables.activities.filter(
      ({startAt}) => week.startMs <= startAt && startAt < week.endMs,
    );
    expect(sortBy(store.getWeekActivities(week), 'id')).toEqual(activities);
  }
  return tables;
}
