import {useSyncExternalStore} from 'react';
import {getLocalDate, type LocalDate} from '../domain/localDate';
import {useServices} from './useServices';

export function useToday(): LocalDate {
  const {clock} = useServices();
  return useSyncExternalStore(clock.subscribe, () => getLocalDate(clock.getNow()));
}
