import {type ReactNode, useState} from 'react';
import {useQuery} from '../../hooks/useQuery';
import {NO_FILTER} from '../../store/queries/history';
import {listExistingTimelines} from '../../store/queries/records';
import {getContainingWeek} from '../../store/queries/weeks';
import {HistoryList} from './HistoryList';

export function HistoryScreen(): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  const currentWeek = useQuery(getContainingWeek);
  const isFilterGoalDeleted = useQuery(
    store =>
      Boolean(filter.goalId) && !listExistingTimelines(store).some(({goal}) => goal.id === filter.goalId),
  );

  // The key restarts paging when a new week begins, or the week start or the time zone changes.
  return (
    <HistoryList
      key={currentWeek.startMs}
      currentWeek={currentWeek}
      filter={isFilterGoalDeleted ? NO_FILTER : filter}
      onChangeFilter={setFilter}
    />
  );
}
