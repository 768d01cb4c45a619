import {useCallback} from 'react';
import {logActivity, type NewActivityInput} from '../actions/activities';
import {getLocalDate} from '../domain/localDate';
import {formatLoggedMessage} from '../format/loggingText';
import {getActivityResult} from '../store/queries/activities';
import {requireActivity} from '../store/queries/records';
import {useAppContext} from './useAppContext';
import {useDateFormats} from './useDateFormats';
import {useWriteFeedback} from './useWriteFeedback';

/** The returned callback logs an activity, then gives haptic feedback and a toast. It rejects on failure. */
export function useLogActivity(): (activityId: string, input: NewActivityInput) => Promise<void> {
  const context = useAppContext();
  const dateFormats = useDateFormats();
  const {reportCommit} = useWriteFeedback();

  return useCallback(
    async (activityId, input) => {
      const {store, clock} = context;
      const commit = await logActivity(context, activityId, input);
      const today = getLocalDate(clock.getNow());
      const result = getActivityResult(store, requireActivity(store, activityId), today);
      const message = formatLoggedMessage(result, today, dateFormats);
      reportCommit(commit, message, result.completesGoal ? 'goalMet' : 'save');
    },
    [context, dateFormats, reportCommit],
  );
}
