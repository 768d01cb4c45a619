import pick from 'lodash/pick';
import type {ReactNode} from 'react';
import type {NewActivityInput} from '../../actions/activities';
import {AlertBanner} from '../../components/Banner';
import {ListCard} from '../../components/Card';
import {FormSheet} from '../../components/FormSheet';
import {ChoiceRow} from '../../components/ListRow';
import {TextField} from '../../components/TextField';
import {listInvalidActivityFields} from '../../domain/activity';
import {UNASSIGNED} from '../../format/activityText';
import {formatCreditPreview} from '../../format/loggingText';
import {useChooseGoal} from '../../hooks/useChooseGoal';
import {useDraft} from '../../hooks/useDraft';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {type ActivityDraft, getFieldErrorMessages, parseActivityDraft} from './activityDraft';
import {DurationCard} from './DurationCard';
import {StartFields} from './StartFields';
import {TypeFields} from './TypeFields';
import {useAssignmentPreview} from './useAssignmentPreview';

interface ActivityFormProps {
  initialDraft: ActivityDraft;
  /** The start of the activity being edited. */
  storedStartAt?: number;
  notice?: string;
  onSave: (input: NewActivityInput) => Promise<void>;
}

export function ActivityForm({initialDraft, storedStartAt, notice, onSave}: ActivityFormProps): ReactNode {
  const chooseGoal = useChooseGoal();
  const now = useCurrentMinute();
  const {draft, isDirty, updateDraft} = useDraft(initialDraft);
  const input = parseActivityDraft(draft, now);
  const assignment = useAssignmentPreview(input);
  const invalidFields = listInvalidActivityFields({...input, goalId: null}, now, storedStartAt);
  const hasCreditPreview = assignment !== undefined && !invalidFields.includes('durationMin');

  async function handleChooseGoal(): Promise<void> {
    const option = await chooseGoal('Goal');
    if (option) updateDraft({goalId: option.value});
  }

  return (
    <FormSheet
      isDirty={isDirty}
      errors={pick(getFieldErrorMessages(input, now), invalidFields)}
      onSave={() => onSave(input)}
    >
      {errors => (
        <>
          {notice !== undefined && <AlertBanner message={notice} />}
          <TypeFields draft={draft} labelError={errors.customLabel} onChange={updateDraft} />
          <DurationCard
            text={draft.durationText}
            targets={assignment?.targets}
            creditPreview={hasCreditPreview ? formatCreditPreview(assignment) : undefined}
            error={errors.durationMin}
            onChangeText={durationText => updateDraft({durationText})}
          />
          <ListCard>
            <StartFields
              startAt={input.startAt}
              error={errors.startAt}
              onChange={time => updateDraft({time})}
            />
            <ChoiceRow
              title="Goal"
              value={assignment === undefined ? 'Loading…' : (assignment?.goal.name ?? UNASSIGNED)}
              onPress={() => void handleChooseGoal()}
            />
            <TextField
              label="Note"
              placeholder="Optional"
              multiline
              value={draft.note}
              error={errors.note}
              onChangeText={note => updateDraft({note})}
            />
          </ListCard>
        </>
      )}
    </FormSheet>
  );
}
