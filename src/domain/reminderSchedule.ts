import min from 'lodash/min';
import times from 'lodash/times';
import {getGoalStatus} from './goalTimeline';
import {addDays, combineDateAndTime, getDayStartMs, getLocalDate, type LocalDate} from './localDate';
import {findFirstActiveDate} from './pauseInterval';
import {countRemainingSessions, type WeekSummary} from './weekSummary';

// A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64.
const WINDOW_DAY_COUNT = 60;
const RESUME_DAY_COUNT = 4;

function hasUnmetActiveGoal({week, goalProgress}: WeekSummary, date: LocalDate): boolean {
  return goalProgress.some(
    progress =>
      getGoalStatus(progress, date) === 'active' &&
      (date >= week.endDate || countRemainingSessions(progress) > 0),
  );
}

/** When every goal is paused on `date`, returns the first date on which one resumes, if there is one. */
function findResumeDate({goalProgress}: WeekSummary, date: LocalDate): LocalDate | undefined {
  const activeDates = goalProgress
    .filter(({goal}) => goal.deletedAt === null)
    .flatMap(({pauseIntervals}) => findFirstActiveDate(pauseIntervals, date) ?? []);
  return activeDates.includes(date) ? undefined : min(activeDates);
}

/** Lists the instants of the local `HH:mm` time. A time that daylight saving skips moves forward. */
function listDailyInstants(firstDate: LocalDate, dayCount: number, time: string): number[] {
  const [hour, minute] = time.split(':').map(Number);
  const firstDay = new Date(getDayStartMs(firstDate));
  // Called for each day after every commit, where dayjs is too slow on Hermes.
  return times(dayCount, dayOffset =>
    new Date(
      firstDay.getFullYear(),
      firstDay.getMonth(),
      firstDay.getDate() + dayOffset,
      hour,
      minute,
    ).getTime(),
  );
}

/** Returns the reminders' instants, earliest first. `summary` describes the week that contains `now`. */
export function buildReminderSchedule(summary: WeekSummary, reminderTime: string, now: number): number[] {
  const today = getLocalDate(now);
  const firstDate = combineDateAndTime(today, reminderTime) > now ? today : addDays(today, 1);
  const windowInstants = listDailyInstants(firstDate, WINDOW_DAY_COUNT, reminderTime);

  // Reminders must also return after a pause that outlasts the window, while the app stays closed.
  const resumeDate = findResumeDate(summary, addDays(firstDate, WINDOW_DAY_COUNT - 1));
  const resumeInstants = resumeDate ? listDailyInstants(resumeDate, RESUME_DAY_COUNT, reminderTime) : [];

  return [...windowInstants, ...resumeInstants].filter(fireAt =>
    hasUnmetActiveGoal(summary, getLocalDate(fireAt)),
  );
}
