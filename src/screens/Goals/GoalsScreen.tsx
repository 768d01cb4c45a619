import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import type {ReactNode} from 'react';
import {ListCard} from '../../components/Card';
import {ActionRow} from '../../components/ListRow';
import {NoGoalsState} from '../../components/NoGoalsState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Section} from '../../components/Section';
import {getGoalStatus} from '../../domain/goalTimeline';
import type {GoalProgress} from '../../domain/weekSummary';
import {useQuery} from '../../hooks/useQuery';
import {listCurrentGoalProgress} from '../../store/queries/goals';
import {GoalRow} from './GoalRow';

function GoalSection({title, goals}: {title: string; goals: GoalProgress[]}): ReactNode {
  if (goals.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {goals.map(progress => (
          <GoalRow key={progress.goal.id} progress={progress} />
        ))}
      </ListCard>
    </Section>
  );
}

export function GoalsScreen(): ReactNode {
  const navigation = useNavigation();
  const [activeGoals, pausedGoals] = useQuery((store, today) =>
    partition(listCurrentGoalProgress(store, today), progress => getGoalStatus(progress, today) === 'active'),
  );

  return (
    <ScreenScrollView>
      <GoalSection title="Active" goals={activeGoals} />
      <GoalSection title="Paused" goals={pausedGoals} />
      {activeGoals.length + pausedGoals.length === 0 ? (
        <NoGoalsState />
      ) : (
        <Section footer="Pause goals for travel, illness or rest. Fully paused weeks don’t affect your score.">
          <ListCard>
            <ActionRow title="Take a break" onPress={() => navigation.navigate('NewBreak', {})} />
          </ListCard>
        </Section>
      )}
    </ScreenScrollView>
  );
}
