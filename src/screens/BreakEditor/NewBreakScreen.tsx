import type {StaticScreenProps} from '@react-navigation/native';
import xor from 'lodash/xor';
import type {ReactNode} from 'react';
import {addPauseInterval} from '../../actions/pauses';
import {AlertBanner} from '../../components/Banner';
import {ListCard} from '../../components/Card';
import {FormSheet} from '../../components/FormSheet';
import {Section} from '../../components/Section';
import {getPrimaryKind} from '../../domain/goal';
import type {GoalTimeline} from '../../domain/goalTimeline';
import type {LocalDate} from '../../domain/localDate';
import {isPausedOnDate, type PauseDates} from '../../domain/pauseInterval';
import {useAppContext} from '../../hooks/useAppContext';
import {useDraft} from '../../hooks/useDraft';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {listExistingTimelines} from '../../store/queries/records';
import {BreakDateFields, getBreakDateErrors} from './BreakDateFields';
import {CheckboxRow} from './CheckboxRow';

function LongerPauseNotice({
  timelines,
  endDate,
}: {
  timelines: GoalTimeline[];
  endDate: LocalDate | null;
}): ReactNode {
  const names = timelines
    .filter(({pauseIntervals}) => endDate !== null && isPausedOnDate(pauseIntervals, endDate))
    .map(({goal}) => goal.name);
  if (names.length === 0) return null;
  return (
    <AlertBanner
      message={`${names.join(', ')} will stay paused after that, because of another break. You can change it on the goal’s page.`}
    />
  );
}

/** Without `goalId`, every goal starts selected. */
export function NewBreakScreen({route}: StaticScreenProps<{goalId?: string}>): ReactNode {
  const {goalId} = route.params;
  const context = useAppContext();
  const today = useToday();
  const {reportCommit} = useWriteFeedback();
  const timelines = useQuery(listExistingTimelines);
  const goals = timelines.map(({goal}) => goal);
  const allGoalIds = goals.map(goal => goal.id);
  const {draft, isDirty, updateDraft} = useDraft<PauseDates & {goalIds: string[]}>({
    goalIds: goalId ? [goalId] : allGoalIds,
    startDate: today,
    endDate: null,
  });
  const {goalIds, ...dates} = draft;
  const areAllSelected = goalIds.length === goals.length;
  const goalErrors = goalIds.length === 0 ? {goalIds: 'Choose at least one goal.'} : {};

  async function handleSave(): Promise<void> {
    reportCommit(await addPauseInterval(context, goalIds, dates), 'Break saved');
  }

  return (
    <FormSheet isDirty={isDirty} errors={{...goalErrors, ...getBreakDateErrors(dates)}} onSave={handleSave}>
      {errors => (
        <>
          <BreakDateFields dates={dates} error={errors.dates} onChange={updateDraft} />
          <LongerPauseNotice
            timelines={timelines.filter(({goal}) => goalIds.includes(goal.id))}
            endDate={dates.endDate}
          />
          <Section title="Goals to pause" error={errors.goalIds}>
            <ListCard>
              {goals.length > 1 && (
                <CheckboxRow
                  title="All goals"
                  isChecked={areAllSelected}
                  onPress={() => updateDraft({goalIds: areAllSelected ? [] : allGoalIds})}
                />
              )}
              {goals.map(goal => (
                <CheckboxRow
                  key={goal.id}
                  title={goal.name}
                  activityType={getPrimaryKind(goal).type}
                  isChecked={goalIds.includes(goal.id)}
                  onPress={() => updateDraft({goalIds: xor(goalIds, [goal.id])})}
                />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </FormSheet>
  );
}
