import {useCallback} from 'react';
import type {LocalDate} from '../domain/localDate';
import {useAppContext} from './useAppContext';
import {useAsyncResult} from './useAsyncResult';
import {useQuery} from './useQuery';

interface LoadedRange {
  isLoaded: boolean;
  hasFailed: boolean;
  retryLoad: () => void;
}

/** Extends the store's loaded range back to `date`. */
export function useActivitiesSince(date: LocalDate): LoadedRange {
  const {store} = useAppContext();
  const isLoaded = useQuery(() => store.hasActivitiesLoadedSince(date));
  const {status, retryLoad} = useAsyncResult(
    useCallback(() => store.loadActivitiesSince(date), [store, date]),
  );
  return {isLoaded, hasFailed: status === 'rejected', retryLoad};
}
