import {useCallback} from 'react';
import {v4 as createUuid} from 'uuid';
import type {Goal} from '../../domain/goal';
import {getLocalDate} from '../../domain/localDate';
import {useAppContext} from '../../hooks/useAppContext';
import {useLogActivity} from '../../hooks/useLogActivity';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {getLatestGoalKind} from '../../store/queries/goals';

/** The returned callback logs a session of `goal` that starts now. */
export function useQuickLog(): (goal: Goal, durationMin: number) => void {
  const {store, clock} = useAppContext();
  const logActivity = useLogActivity();
  const {runGuardedWrite} = useWriteFeedback();

  return useCallback(
    (goal, durationMin) => {
      const startAt = clock.getNow();
      const kind = getLatestGoalKind(store, goal, getLocalDate(startAt));
      void runGuardedWrite(() =>
        logActivity(createUuid(), {...kind, goalId: goal.id, durationMin, startAt, note: null}),
      );
    },
    [store, clock, logActivity, runGuardedWrite],
  );
}
