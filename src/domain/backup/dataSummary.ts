import max from 'lodash/max';
import min from 'lodash/min';
import type {BackupTables} from './backup';

/** What the user can see of the data: deleted goals and hidden activities are not counted. */
export interface DataSummary {
  goalCount: number;
  activityCount: number;
  firstStartAt: number | null;
  lastStartAt: number | null;
}

export function summarizeData({goals, activities}: BackupTables): DataSummary {
  const startTimes = activities.filter(activity => !activity.hidden).map(activity => activity.startAt);
  return {
    goalCount: goals.filter(goal => goal.deletedAt === null).length,
    activityCount: startTimes.length,
    firstStartAt: min(startTimes) ?? null,
    lastStartAt: max(startTimes) ?? null,
  };
}
