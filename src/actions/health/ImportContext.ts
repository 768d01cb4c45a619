import type {HealthSource} from '../../services/HealthSource';
import type {ActionContext} from '../ActionContext';

export interface HealthContext extends ActionContext {
  healthSource: HealthSource;
}

/** The context of one running import. */
export interface ImportContext extends HealthContext {
  /** Once this returns true, the import must discard its results. */
  isCancelled: () => boolean;
}
