import union from 'lodash/union';
import type {Commit} from '../../store/AppStore';
import {requireManualActivity} from '../../store/queries/records';
import type {ActionContext} from '../ActionContext';

/** Marks the two activities as distinct. Both keep counting. */
export function dismissDuplicateFlag(
  {store}: ActionContext,
  manualActivityId: string,
  healthActivityId: string,
): Promise<Commit> {
  return store.commitChanges(() => {
    const activity = requireManualActivity(store, manualActivityId);
    const distinctActivityIds = union(activity.distinctActivityIds, [healthActivityId]);
    return {put: {activities: [{...activity, distinctActivityIds}]}};
  });
}
