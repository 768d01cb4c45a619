import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {Week} from '../../domain/week';
import {useAppContext} from '../../hooks/useAppContext';
import {useAsyncResult} from '../../hooks/useAsyncResult';
import {useQuery} from '../../hooks/useQuery';
import {
  hasHistoryBefore,
  type HistoryFilter,
  type HistoryItem,
  listHistoryItems,
  listFirstPageWeeks,
  loadNextPage,
} from '../../store/queries/history';

// More than one screen of rows.
const REQUESTED_ITEM_COUNT = 20;

interface HistoryItems {
  items: HistoryItem[];
  hasOlderWeeks: boolean;
  hasLoadFailed: boolean;
  requestMoreItems: () => void;
  retryLoad: () => void;
}

/** Loads page after page until the list has the requested number of items, so an empty page does not end it. */
export function useHistoryItems(currentWeek: Week, filter: HistoryFilter): HistoryItems {
  const {store} = useAppContext();
  const isSubscribed = useIsFocused();
  const [weeks, setWeeks] = useState(() => listFirstPageWeeks(currentWeek));
  const [targetItemCount, setTargetItemCount] = useState(REQUESTED_ITEM_COUNT);
  const oldestWeek = weeks.at(-1) ?? currentWeek;

  const items = useQuery((_store, today) => listHistoryItems(store, weeks, filter, today), {isSubscribed});
  const hasOlderWeeks = useQuery(() => hasHistoryBefore(store, oldestWeek));
  const needsNextPage = hasOlderWeeks && items.length < targetItemCount;

  const appendNextPage = useCallback(async () => {
    if (!needsNextPage) return;
    const page = await loadNextPage(store, oldestWeek, weeks.length);
    setWeeks(current => (current.at(-1) === oldestWeek ? [...current, ...page] : current));
  }, [store, needsNextPage, oldestWeek, weeks.length]);
  const {status, retryLoad} = useAsyncResult(appendNextPage);

  return {
    items,
    hasOlderWeeks,
    hasLoadFailed: status === 'rejected',
    requestMoreItems: () => setTargetItemCount(items.length + REQUESTED_ITEM_COUNT),
    retryLoad,
  };
}
