import {deleteGoal} from '../actions/goals';
import {pauseGoal, resumeGoals} from '../actions/pauses';
import type {Goal} from '../domain/goal';
import {getLocalDate, type LocalDate} from '../domain/localDate';
import {formatActivityCount} from '../format/activityText';
import {LOAD_ERROR} from '../format/errorText';
import {formatCount} from '../format/numberText';
import {findLoweredResumeScore} from '../store/queries/goals';
import {getContainingWeek} from '../store/queries/weeks';
import {useAppContext} from './useAppContext';
import {useSetToast} from './useSetToast';
import {useWriteFeedback} from './useWriteFeedback';

interface GoalCommands {
  requestPause: (goal: Goal) => Promise<unknown>;
  requestResume: (goals: Goal[]) => Promise<void>;
  /** Resolves with whether the goal was deleted. */
  requestDelete: (goal: Goal) => Promise<boolean>;
}

/** Pause, resume and delete, each with its dialog and toast. */
export function useGoalCommands(): GoalCommands {
  const context = useAppContext();
  const {store, clock, dialogs} = context;
  const {reportWrite, runUndoableWrite} = useWriteFeedback();
  const setToast = useSetToast();

  async function chooseResumeDate(goalIds: string[], today: LocalDate): Promise<LocalDate | undefined> {
    const loweredScore = findLoweredResumeScore(store, goalIds, today);
    if (loweredScore === null) return today;
    const option = await dialogs.chooseOption({
      title: 'Resume now or next week?',
      message: `Resuming now counts this whole week, which makes its score ${loweredScore} so far.`,
      options: [
        {label: 'Resume now', value: today},
        {label: 'Resume next week', value: getContainingWeek(store, today).endDate},
      ],
    });
    return option?.value;
  }

  async function requestResume(goals: Goal[]): Promise<void> {
    const today = getLocalDate(clock.getNow());
    const goalIds = goals.map(goal => goal.id);
    const resumeDate = await chooseResumeDate(goalIds, today);
    if (resumeDate === undefined) return;
    const subject = goals.length === 1 && goals[0] ? goals[0].name : formatCount(goals.length, 'goal');
    const message = resumeDate === today ? `${subject} resumed` : `${subject} will stay paused this week`;
    await runUndoableWrite(() => resumeGoals(context, goalIds, resumeDate), message);
  }

  async function requestDelete(goal: Goal): Promise<boolean> {
    const activityCount = await store.readVisibleActivityCount(goal.id).catch(() => null);
    if (activityCount === null) {
      setToast({message: LOAD_ERROR});
      return false;
    }
    const effect =
      activityCount === 0
        ? 'It has no activities.'
        : `${formatActivityCount(activityCount)} will become Unassigned.`;
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${goal.name}”?`,
      message: `${effect} Earlier weeks keep their scores.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await reportWrite(deleteGoal(context, goal.id)));
    if (isDeleted) setToast({message: `${goal.name} deleted`});
    return isDeleted;
  }

  return {
    requestPause: goal => runUndoableWrite(() => pauseGoal(context, goal.id), `${goal.name} paused`),
    requestResume,
    requestDelete,
  };
}
