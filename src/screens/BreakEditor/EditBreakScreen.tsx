import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {deletePauseInterval, editPauseInterval} from '../../actions/pauses';
import {FormSheet} from '../../components/FormSheet';
import type {PauseDates, PauseInterval} from '../../domain/pauseInterval';
import {useAppContext} from '../../hooks/useAppContext';
import {useDraft} from '../../hooks/useDraft';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {BreakDateFields, getBreakDateErrors} from './BreakDateFields';

export function EditBreakScreen({route}: StaticScreenProps<{interval: PauseInterval}>): ReactNode {
  const {interval} = route.params;
  const context = useAppContext();
  const {reportCommit} = useWriteFeedback();
  const {draft, isDirty, updateDraft} = useDraft<PauseDates>(interval);

  async function handleSave(): Promise<void> {
    reportCommit(await editPauseInterval(context, interval, draft), 'Break updated');
  }

  async function handleRemove(): Promise<void> {
    reportCommit(await deletePauseInterval(context, interval), 'Break removed');
  }

  return (
    <FormSheet
      isDirty={isDirty}
      errors={getBreakDateErrors(draft)}
      onSave={handleSave}
      removal={{title: 'Remove break', onRemove: handleRemove}}
    >
      {errors => <BreakDateFields dates={draft} error={errors.dates} onChange={updateDraft} />}
    </FormSheet>
  );
}
