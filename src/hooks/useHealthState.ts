import {useSyncExternalStore} from 'react';
import type {HealthImportState} from '../actions/health/healthImporter';
import {useAppContext} from './useAppContext';

export function useHealthState<Field extends keyof HealthImportState>(
  field: Field,
): HealthImportState[Field] {
  const {healthImporter} = useAppContext();
  return useSyncExternalStore(healthImporter.subscribe, () => healthImporter.getState()[field]);
}
