import type {StaticScreenProps} from '@react-navigation/native';
import pick from 'lodash/pick';
import {type ReactNode, useState} from 'react';
import {ListCard} from '../../components/Card';
import {FormSheet} from '../../components/FormSheet';
import {Section} from '../../components/Section';
import {TextField} from '../../components/TextField';
import {goalInputSchema} from '../../domain/goal';
import {listInvalidFields} from '../../domain/validation';
import {useAppContext} from '../../hooks/useAppContext';
import {useDraft} from '../../hooks/useDraft';
import {requireGoalTimeline} from '../../store/queries/records';
import {createGoalDraft, GOAL_FIELD_ERRORS, NEW_GOAL, parseGoalDraft} from './goalDraft';
import {GoalTemplates} from './GoalTemplates';
import {GoalTypeFields} from './GoalTypeFields';
import {TargetFields} from './TargetFields';
import {useSaveGoal} from './useSaveGoal';

const NEW_GOAL_HINT =
  'Pick a minimum you can manage on a busy day. It earns 0.70 credit, and your ideal earns 1.00.';
const EDIT_HINT = 'Changes apply from this week on. Earlier weeks keep their targets and scores.';

export function GoalEditorScreen({route}: StaticScreenProps<{goalId?: string}>): ReactNode {
  const {goalId} = route.params;
  const saveGoal = useSaveGoal(goalId);
  const {store} = useAppContext();
  const [goal] = useState(() => (goalId ? requireGoalTimeline(store, goalId).goal : NEW_GOAL));
  const {draft, isDirty, updateDraft} = useDraft(createGoalDraft(goal));
  const input = parseGoalDraft(draft);

  return (
    <FormSheet
      isDirty={isDirty}
      errors={pick(GOAL_FIELD_ERRORS, listInvalidFields(goalInputSchema, input))}
      onSave={() => saveGoal(input)}
    >
      {errors => (
        <>
          {!goalId && (
            <GoalTemplates name={draft.name} onSelect={template => updateDraft(createGoalDraft(template))} />
          )}
          <ListCard>
            <TextField
              label="Name"
              placeholder="For example, Morning run"
              value={draft.name}
              error={errors.name}
              onChangeText={name => updateDraft({name})}
            />
          </ListCard>
          <GoalTypeFields draft={draft} error={errors.activityTypes} onChange={updateDraft} />
          <Section title="Targets" footer={goalId ? EDIT_HINT : NEW_GOAL_HINT}>
            <TargetFields draft={draft} errors={errors} onChange={updateDraft} />
          </Section>
        </>
      )}
    </FormSheet>
  );
}
