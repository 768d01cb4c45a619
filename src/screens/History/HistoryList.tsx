import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import List from 'lucide-react-native/icons/list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadStatus} from '../../components/LoadStatus';
import type {Week} from '../../domain/week';
import {type HistoryFilter, type HistoryItem, isFilterActive, NO_FILTER} from '../../store/queries/history';
import {SPACING} from '../../theme/layout';
import {ActivityCell} from './ActivityCell';
import {FilterBar} from './FilterBar';
import {useHistoryItems} from './useHistoryItems';
import {EmptyWeeks, WeekHeader} from './WeekHeader';

interface HistoryListProps {
  currentWeek: Week;
  filter: HistoryFilter;
  onChangeFilter: (filter: HistoryFilter) => void;
}

export function HistoryList({currentWeek, filter, onChangeFilter}: HistoryListProps): ReactNode {
  const navigation = useNavigation();
  const {items, hasOlderWeeks, hasLoadFailed, requestMoreItems, retryLoad} = useHistoryItems(
    currentWeek,
    filter,
  );
  const isFiltered = isFilterActive(filter);

  function renderItem({item}: {item: HistoryItem}): ReactElement {
    switch (item.kind) {
      case 'weekHeader':
        return <WeekHeader week={item.week} weekScore={item.weekScore} />;
      case 'activity':
        return <ActivityCell item={item} />;
      case 'emptyWeeks':
        return <EmptyWeeks item={item} isFiltered={isFiltered} />;
    }
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon={List}
      title="No matching activities"
      message="Nothing in your history fits these filters."
    >
      <Button variant="filled" title="Clear filters" onPress={() => onChangeFilter(NO_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={List}
      title="No activities yet"
      message="Everything you log or import appears here, week by week."
    >
      <Button variant="filled" title="Log activity" onPress={() => navigation.navigate('LogActivity', {})} />
    </EmptyState>
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      onEndReached={requestMoreItems}
      // The default would keep the first visible row in position, and so push a new activity out of view.
      maintainVisibleContentPosition={{disabled: true}}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<FilterBar filter={filter} onChange={onChangeFilter} />}
      ListEmptyComponent={hasOlderWeeks ? null : emptyState}
      ListFooterComponent={
        hasOlderWeeks ? <LoadStatus hasFailed={hasLoadFailed} onRetry={retryLoad} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl},
});
