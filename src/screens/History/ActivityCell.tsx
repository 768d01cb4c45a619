import isEqual from 'lodash/isEqual';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityRow} from '../../components/ActivityRow';
import {Separator} from '../../components/Card';
import {DuplicateFlag} from '../../components/DuplicateFlag';
import {getEarnedCredit} from '../../domain/activityResult';
import {UNASSIGNED} from '../../format/activityText';
import {useColors} from '../../hooks/useColors';
import {useQuery} from '../../hooks/useQuery';
import {findDuplicatePair} from '../../store/queries/duplicates';
import type {ActivityItem} from '../../store/queries/history';
import {RADIUS, SPACING} from '../../theme/layout';

/** One slice of a week's card. The list recycles rows singly, so each draws its own corners. */
export const ActivityCell = memo(function ActivityCell({item}: {item: ActivityItem}): ReactNode {
  const {activity, assignment, isFirstInWeek, isLastInWeek} = item;
  const colors = useColors();
  const pair = useQuery(store => findDuplicatePair(store, activity));
  const credit = getEarnedCredit(activity, assignment);
  return (
    <View
      style={[{backgroundColor: colors.surface}, isFirstInWeek && styles.first, isLastInWeek && styles.last]}
    >
      {!isFirstInWeek && <Separator />}
      <ActivityRow activity={activity} credit={credit} goalName={assignment?.goal.name ?? UNASSIGNED} />
      {pair && (
        <View style={styles.flag}>
          <DuplicateFlag activity={activity} pair={pair} />
        </View>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  flag: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
});
