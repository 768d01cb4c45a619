import {useNavigation} from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type {ReactNode} from 'react';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function NoGoalsState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Target}
      title="Start with one goal"
      message="Choose something you enjoy, and how often it fits into your week."
    >
      <Button
        variant="filled"
        title="Create your first goal"
        onPress={() => navigation.navigate('GoalEditor', {})}
      />
    </EmptyState>
  );
}
