import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {assignMatchingActivities} from '../../actions/activities';
import {createGoal, editGoal} from '../../actions/goals';
import type {GoalInput} from '../../domain/goal';
import {getLocalDate} from '../../domain/localDate';
import {formatActivityCount} from '../../format/activityText';
import {useAppContext} from '../../hooks/useAppContext';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {listAssignableActivities} from '../../store/queries/goals';

/** The returned callback edits `existingGoalId`, or creates a goal when that is undefined. */
export function useSaveGoal(existingGoalId: string | undefined): (input: GoalInput) => Promise<void> {
  const context = useAppContext();
  const {store, clock, dialogs, haptics} = context;
  const {reportCommit, runUndoableWrite} = useWriteFeedback();
  const [newGoalId] = useState(() => createUuid());

  async function offerAssignment(goalName: string): Promise<void> {
    const activityCount = listAssignableActivities(store, newGoalId, getLocalDate(clock.getNow())).length;
    if (activityCount === 0) return;
    const countText = formatActivityCount(activityCount);
    const isAccepted = await dialogs.confirmAction({
      title: `Count ${countText} toward “${goalName}”?`,
      message: `This week already has ${countText} of this kind without a goal.`,
      confirmLabel: 'Assign',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      await runUndoableWrite(() => assignMatchingActivities(context, newGoalId), `${countText} assigned`);
    }
  }

  return async input => {
    if (existingGoalId !== undefined) {
      reportCommit(await editGoal(context, existingGoalId, input), `${input.name} updated`);
      return;
    }
    await createGoal(context, newGoalId, input);
    haptics.playFeedback('save');
    await offerAssignment(input.name);
  };
}
