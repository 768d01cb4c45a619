import {createContext} from 'react';
import type {HealthImporter} from '../actions/health/healthImporter';
import type {Services} from '../services/Services';
import type {AppStore} from '../store/AppStore';
import type {DoubleTapGuard} from './doubleTapGuard';
import {useRequiredContext} from './useRequiredContext';

/** The services plus everything that needs an open database. It satisfies the context of every action. */
export interface AppContextValue extends Services {
  store: AppStore;
  healthImporter: HealthImporter;
  guardDoubleTap: DoubleTapGuard;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  return useRequiredContext(AppContext);
}
