import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {editActivity, type NewActivityInput} from '../../actions/activities';
import {useAppContext} from '../../hooks/useAppContext';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {requireActivity} from '../../store/queries/records';
import {createActivityDraft} from './activityDraft';
import {ActivityForm} from './ActivityForm';

export function EditActivityScreen({route}: StaticScreenProps<{activityId: string}>): ReactNode {
  const context = useAppContext();
  const {reportCommit} = useWriteFeedback();
  const [activity] = useState(() => requireActivity(context.store, route.params.activityId));

  async function handleSave({goalId = activity.goalId, ...input}: NewActivityInput): Promise<void> {
    reportCommit(await editActivity(context, activity.id, {...input, goalId}), 'Activity updated');
  }

  return (
    <ActivityForm
      initialDraft={createActivityDraft(activity)}
      storedStartAt={activity.startAt}
      onSave={handleSave}
    />
  );
}
