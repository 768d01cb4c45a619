import union from 'lodash/union';
import type {Commit} from '../../store/AppStore';
import {requireActivity} from '../../store/queries/records';
import type {ActionContext} from '../ActionContext';

/** Marks the two activities as distinct. Both keep counting. */
export function dismissDuplicateFlag(
  {store}: ActionContext,
  manualActivityId: string,
  healthActivityId: string,
): Promise<Commit> {
  return store.commitChanges(() => {
    const activity = requireActivity(store, manualActivityId);
    if (activity.source !== 'manual') {
      throw new Error(`manualActivityId ${manualActivityId} has source ${activity.source}`);
    }
    const distinctActivityIds = union(activity.distinctActivityIds, [healthActivityId]);
    return {put: {activities: [{...activity, distinctActivityIds}]}};
  });
}
