import type {ReactNode} from 'react';
import type {LocalDate} from '../domain/localDate';
import {useActivitiesSince} from '../hooks/useActivitiesSince';
import {LoadStatus} from './LoadStatus';

/** Renders `children` once the activities since `sinceDate` are loaded. */
export function ActivitiesLoader({
  sinceDate,
  children,
}: {
  sinceDate: LocalDate;
  children: ReactNode;
}): ReactNode {
  const {isLoaded, hasFailed, retryLoad} = useActivitiesSince(sinceDate);
  return isLoaded ? children : <LoadStatus hasFailed={hasFailed} onRetry={retryLoad} />;
}
