import min from 'lodash/min';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {findFirstActiveDate} from '../../domain/pauseInterval';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useGoalCommands} from '../../hooks/useGoalCommands';
import {useQuery} from '../../hooks/useQuery';
import {useServices} from '../../hooks/useServices';
import {useToday} from '../../hooks/useToday';
import {listExistingTimelines} from '../../store/queries/records';

export function AllPausedState(): ReactNode {
  const {dialogs} = useServices();
  const today = useToday();
  const {formatLongDate} = useDateFormats();
  const {requestResume} = useGoalCommands();
  const timelines = useQuery(listExistingTimelines);
  const resumeDate = min(
    timelines.flatMap(({pauseIntervals}) => findFirstActiveDate(pauseIntervals, today) ?? []),
  );
  const message = resumeDate
    ? `You pick up again on ${formatLongDate(resumeDate)}.`
    : 'Take the time you need. Your history stays as it is.';

  async function handleResume(): Promise<void> {
    const goals = timelines.map(({goal}) => goal);
    if (goals.length === 1) return requestResume(goals);
    const option = await dialogs.chooseOption({
      title: 'Resume',
      options: [
        {label: 'All goals', value: goals},
        ...goals.map(goal => ({label: goal.name, value: [goal]})),
      ],
    });
    if (option) await requestResume(option.value);
  }

  return (
    <ListCard>
      <EmptyState icon={Pause} title="All goals are paused" message={message}>
        <Button title="Resume" onPress={() => void handleResume()} />
      </EmptyState>
    </ListCard>
  );
}
