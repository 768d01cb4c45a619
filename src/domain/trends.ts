import mean from 'lodash/mean';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import {ACTIVITY_TYPES, type ActivityType} from './activityType';
import {isActiveAllWeek} from './goalTimeline';
import type {LocalDate} from './localDate';
import {roundHalfUp} from './score';
import type {WeekSummary} from './weekSummary';

export interface TypeTotal {
  type: ActivityType;
  totalMinutes: number;
}

export interface Trends {
  /** The ended weeks in which some goal was active on all seven days. */
  activeWeekCount: number;
  /** The active weeks with at least one activity. */
  nonEmptyWeekCount: number;
  /** The mean score of the active weeks. */
  averageScore: number | null;
  /** Over all weeks, largest first. */
  typeTotals: TypeTotal[];
}

function sumMinutesByType(summaries: WeekSummary[]): TypeTotal[] {
  const activities = summaries.flatMap(summary => summary.activities);
  const totals = ACTIVITY_TYPES.map(type => ({
    type,
    totalMinutes: sumBy(activities, activity => (activity.type === type ? activity.durationMin : 0)),
  })).filter(total => total.totalMinutes > 0);
  return orderBy(totals, 'totalMinutes', 'desc');
}

export function calculateTrends(summaries: WeekSummary[], today: LocalDate): Trends {
  const activeWeeks = summaries.filter(
    ({week, goalProgress}) =>
      week.endDate <= today && goalProgress.some(timeline => isActiveAllWeek(timeline, week)),
  );
  return {
    activeWeekCount: activeWeeks.length,
    nonEmptyWeekCount: activeWeeks.filter(summary => summary.activities.length > 0).length,
    averageScore:
      activeWeeks.length === 0 ? null : roundHalfUp(mean(activeWeeks.map(summary => summary.weekScore))),
    typeTotals: sumMinutesByType(summaries),
  };
}
