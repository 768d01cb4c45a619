import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import {type ReactNode, useLayoutEffect} from 'react';
import {ActivitiesLoader} from '../../components/ActivitiesLoader';
import {EmptyState} from '../../components/EmptyState';
import {HeaderButton} from '../../components/HeaderButton';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {addDays, DAYS_PER_WEEK, getLocalDate} from '../../domain/localDate';
import {useQuery} from '../../hooks/useQuery';
import {ActivityCommands} from './ActivityCommands';
import {ActivityFields} from './ActivityFields';
import {DuplicateDetails} from './DuplicateDetails';

export function ActivityDetailScreen({route}: StaticScreenProps<{activityId: string}>): ReactNode {
  const {activityId} = route.params;
  const navigation = useNavigation();
  const activity = useQuery(store => store.getActivity(activityId));
  const isEditable = activity?.source === 'manual';

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: isEditable
        ? () => (
            <HeaderButton label="Edit" onPress={() => navigation.navigate('EditActivity', {activityId})} />
          )
        : undefined,
    });
  }, [navigation, activityId, isEditable]);

  return (
    <ScreenScrollView>
      {activity ? (
        // An edit can move the activity to a week that is not loaded yet.
        <ActivitiesLoader sinceDate={addDays(getLocalDate(activity.startAt), -DAYS_PER_WEEK)}>
          <ActivityFields activity={activity} />
          <DuplicateDetails activity={activity} />
          <ActivityCommands activity={activity} />
        </ActivitiesLoader>
      ) : (
        <EmptyState
          icon={List}
          title="This activity was deleted"
          message="It no longer counts toward any goal."
        />
      )}
    </ScreenScrollView>
  );
}
