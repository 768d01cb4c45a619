import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import {type ReactNode, useLayoutEffect} from 'react';
import {ActivityRow} from '../../components/ActivityRow';
import {Card, ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {HeaderButton} from '../../components/HeaderButton';
import {ActionRow, TextRow} from '../../components/ListRow';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Section} from '../../components/Section';
import {getGoalStatus} from '../../domain/goalTimeline';
import type {GoalProgress} from '../../domain/weekSummary';
import {useGoalCommands} from '../../hooks/useGoalCommands';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {listCurrentGoalProgress, listRecentGoalWeeks} from '../../store/queries/goals';
import {BreakList} from './BreakList';
import {GoalChart} from './GoalChart';
import {GoalSummaryCard} from './GoalSummaryCard';

function GoalDetail({progress}: {progress: GoalProgress}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const {requestPause, requestResume, requestDelete} = useGoalCommands();
  const {goal, sessions} = progress;
  const goalWeeks = useQuery(store => listRecentGoalWeeks(store, goal.id, today));

  async function handleDelete(): Promise<void> {
    if (await requestDelete(goal)) navigation.goBack();
  }

  return (
    <>
      <GoalSummaryCard progress={progress} />
      <Section title={`Last ${goalWeeks.length} weeks`}>
        <Card>
          <GoalChart goalWeeks={goalWeeks} />
        </Card>
      </Section>
      <Section title="This week">
        <ListCard>
          {sessions.length === 0 && <TextRow text="No sessions yet this week." />}
          {[...sessions].reverse().map(({activity, credit}) => (
            <ActivityRow key={activity.id} activity={activity} credit={credit} />
          ))}
        </ListCard>
      </Section>
      <BreakList timeline={progress} />
      <Section>
        <ListCard>
          {getGoalStatus(progress, today) === 'paused' ? (
            <ActionRow title="Resume" onPress={() => void requestResume([goal])} />
          ) : (
            <ActionRow title="Pause" onPress={() => void requestPause(goal)} />
          )}
          <ActionRow title="Delete" isDestructive onPress={() => void handleDelete()} />
        </ListCard>
      </Section>
    </>
  );
}

export function GoalDetailScreen({route}: StaticScreenProps<{goalId: string}>): ReactNode {
  const {goalId} = route.params;
  const navigation = useNavigation();
  const progress = useQuery((store, today) =>
    listCurrentGoalProgress(store, today).find(({goal}) => goal.id === goalId),
  );
  const goalName = progress?.goal.name;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: goalName ?? 'Goal',
      headerRight: goalName
        ? () => <HeaderButton label="Edit" onPress={() => navigation.navigate('GoalEditor', {goalId})} />
        : undefined,
    });
  }, [navigation, goalId, goalName]);

  return (
    <ScreenScrollView>
      {progress ? (
        <GoalDetail progress={progress} />
      ) : (
        <EmptyState
          icon={Target}
          title="This goal was deleted"
          message="Its activities are still in History."
        />
      )}
    </ScreenScrollView>
  );
}
