import type {NewActivityInput} from '../../actions/activities';
import {type Assignment, findAssignment} from '../../domain/activityResult';
import {selectGoalId} from '../../domain/assignment';
import {getLocalDate} from '../../domain/localDate';
import {useActivitiesSince} from '../../hooks/useActivitiesSince';
import {useQuery} from '../../hooks/useQuery';
import {getContainingWeek, getWeekSummary} from '../../store/queries/weeks';

/** The goal and credit that `input` would get: null for Unassigned, and undefined while its week loads. */
export function useAssignmentPreview(input: NewActivityInput): Assignment | null | undefined {
  const week = useQuery(store => getContainingWeek(store, getLocalDate(input.startAt)));
  const {isLoaded} = useActivitiesSince(week.startDate);

  return useQuery((store, today) => {
    if (!isLoaded) return undefined;
    const summary = getWeekSummary(store, week, today);
    const {durationMin, goalId = selectGoalId(input, summary)} = input;
    return findAssignment({durationMin, goalId}, summary);
  });
}
