import {getGoalStatus} from '../domain/goalTimeline';
import {getLocalDate} from '../domain/localDate';
import {UNASSIGNED} from '../format/activityText';
import type {Option} from '../services/Dialogs';
import {listExistingTimelines} from '../store/queries/records';
import {useAppContext} from './useAppContext';

/** The returned callback offers every goal and Unassigned, and resolves with undefined on Cancel. */
export function useChooseGoal(): (title: string) => Promise<Option<string | null> | undefined> {
  const {store, clock, dialogs} = useAppContext();

  return title => {
    const today = getLocalDate(clock.getNow());
    const options = listExistingTimelines(store).map(timeline => {
      const {id, name} = timeline.goal;
      return {label: getGoalStatus(timeline, today) === 'paused' ? `${name} (paused)` : name, value: id};
    });
    return dialogs.chooseOption<string | null>({
      title,
      options: [...options, {label: UNASSIGNED, value: null}],
    });
  };
}
