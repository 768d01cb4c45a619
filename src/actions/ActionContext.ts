import type {Clock} from '../services/Clock';
import type {AppStore} from '../store/AppStore';

/** The first parameter of every action. An action that needs more services extends it. */
export interface ActionContext {
  store: AppStore;
  clock: Clock;
}
