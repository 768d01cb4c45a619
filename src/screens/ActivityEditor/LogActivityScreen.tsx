import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactNode, useCallback, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {LoadStatus} from '../../components/LoadStatus';
import type {ActivityType} from '../../domain/activityType';
import {combineDateAndTime, getLocalDate, getLocalTime, type LocalDate} from '../../domain/localDate';
import {useAppContext} from '../../hooks/useAppContext';
import {useAsyncResult} from '../../hooks/useAsyncResult';
import {useLogActivity} from '../../hooks/useLogActivity';
import {readLogDefaults} from '../../store/queries/activities';
import {createActivityDraft} from './activityDraft';
import {ActivityForm} from './ActivityForm';

/** `date`, `type` and `durationMin` replace the defaults. `notice` is shown above the form. */
type LogActivityScreenProps = StaticScreenProps<{
  date?: LocalDate;
  type?: ActivityType;
  durationMin?: number;
  notice?: string;
}>;

export function LogActivityScreen({route}: LogActivityScreenProps): ReactNode {
  const {date, type, durationMin, notice} = route.params;
  const {store, clock} = useAppContext();
  const logActivity = useLogActivity();
  const [activityId] = useState(() => createUuid());

  const loadInitialDraft = useCallback(async () => {
    const now = clock.getNow();
    const defaults = await readLogDefaults(store, getLocalDate(now));
    const startAt = date ? combineDateAndTime(date, getLocalTime(now)) : undefined;
    const kind = type ? {type, customLabel: null} : defaults;
    return createActivityDraft({...kind, durationMin: durationMin ?? defaults.durationMin, startAt});
  }, [store, clock, date, type, durationMin]);
  const initialDraft = useAsyncResult(loadInitialDraft);

  if (initialDraft.status !== 'resolved') {
    return <LoadStatus hasFailed={initialDraft.status === 'rejected'} onRetry={initialDraft.retryLoad} />;
  }
  return (
    <ActivityForm
      initialDraft={initialDraft.value}
      notice={notice}
      onSave={input => logActivity(activityId, input)}
    />
  );
}
