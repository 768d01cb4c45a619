import noop from 'lodash/noop';
import type {Activity} from '../domain/activity';
import {getWeekTargets, type GoalTimeline} from '../domain/goalTimeline';
import {getLocalDate} from '../domain/localDate';
import {calculateSessionCredit} from '../domain/score';
import {getWeek, type Week} from '../domain/week';
import {type CsvEntry, formatCsvFile, formatCsvLine} from '../format/activityCsv';
import type {ShareStatus} from '../services/Files';
import type {OnProgress} from '../store/OnProgress';
import type {FilesContext} from './FilesContext';
import {mapInBatches, scaleProgress} from './progress';

function buildCsvEntry(
  activity: Activity,
  week: Week,
  timelinesByGoalId: Map<string, GoalTimeline>,
): CsvEntry {
  const timeline = activity.goalId === null ? undefined : timelinesByGoalId.get(activity.goalId);
  if (!timeline) return {activity, goalName: null, credit: null};
  const credit = calculateSessionCredit(activity.durationMin, getWeekTargets(timeline, week));
  return {activity, goalName: timeline.goal.name, credit};
}

/** Shares the visible activities, oldest first. Progress reaches 1 before the share sheet opens. */
export async function exportCsv(
  {store, clock, files}: FilesContext,
  onProgress: OnProgress = noop,
): Promise<ShareStatus> {
  onProgress(0);
  const {activities} = await store.readAllTables(scaleProgress(onProgress, 0, 0.5));
  const {weekStartDay} = store.getSettings();
  const timelinesByGoalId = new Map(store.getGoalTimelines().map(timeline => [timeline.goal.id, timeline]));

  let week: Week | undefined;
  const lines = await mapInBatches(
    activities.filter(activity => !activity.hidden),
    activity => {
      // Activities are sorted by startAt, so each week's boundaries are computed once.
      if (!week || activity.startAt >= week.endMs) {
        week = getWeek(getLocalDate(activity.startAt), weekStartDay);
      }
      return formatCsvLine(buildCsvEntry(activity, week, timelinesByGoalId));
    },
    scaleProgress(onProgress, 0.5, 1),
  );

  const name = `flexible-fitness-activities-${getLocalDate(clock.getNow())}.csv`;
  return files.shareTextFile({name, text: formatCsvFile(lines)});
}
