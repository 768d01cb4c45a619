import {useCallback, useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {getPrimaryKind, type Goal} from '../../domain/goal';
import {useLogActivity} from '../../hooks/useLogActivity';
import {useServices} from '../../hooks/useServices';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Logs a session of a goal that starts now. All cards share one instance: logging reorders the cards, so the
 * second tap of a double tap can land on another goal's button.
 */
export function useQuickLog(): (goal: Goal, durationMin: number) => Promise<void> {
  const {clock} = useServices();
  const logActivity = useLogActivity();
  const {reportWrite} = useWriteFeedback();
  const isLockedRef = useRef(false);

  return useCallback(
    async (goal, durationMin) => {
      if (isLockedRef.current) return;
      isLockedRef.current = true;
      const input = {
        ...getPrimaryKind(goal),
        goalId: goal.id,
        durationMin,
        startAt: clock.getNow(),
        note: null,
      };
      const isLogged = await reportWrite(logActivity(createUuid(), input));
      if (isLogged) await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
      isLockedRef.current = false;
    },
    [clock, logActivity, reportWrite],
  );
}
