import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {editActivityNote} from '../../actions/activities';
import {ListCard} from '../../components/Card';
import {FormSheet} from '../../components/FormSheet';
import {TextField} from '../../components/TextField';
import {noteSchema} from '../../domain/activity';
import {cleanOptionalText} from '../../domain/typedInput';
import {NOTE_LENGTH_ERROR} from '../../format/errorText';
import {useAppContext} from '../../hooks/useAppContext';
import {useDraft} from '../../hooks/useDraft';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {requireActivity} from '../../store/queries/records';

export function NoteEditorScreen({route}: StaticScreenProps<{activityId: string}>): ReactNode {
  const {activityId} = route.params;
  const context = useAppContext();
  const {reportCommit} = useWriteFeedback();
  const [storedNote] = useState(() => requireActivity(context.store, activityId).note);
  const {draft, isDirty, updateDraft} = useDraft({text: storedNote ?? ''});
  const note = cleanOptionalText(draft.text);

  async function handleSave(): Promise<void> {
    reportCommit(await editActivityNote(context, activityId, note), 'Note saved');
  }

  return (
    <FormSheet
      isDirty={isDirty}
      errors={noteSchema.safeParse(note).success ? {} : {note: NOTE_LENGTH_ERROR}}
      onSave={handleSave}
    >
      {errors => (
        <ListCard>
          <TextField
            label="Note"
            autoFocus
            multiline
            value={draft.text}
            error={errors.note}
            onChangeText={text => updateDraft({text})}
          />
        </ListCard>
      )}
    </FormSheet>
  );
}
