import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row, RowBody} from '../../components/Row';
import {SessionBar} from '../../components/SessionBar';
import {Touchable} from '../../components/Touchable';
import {getPrimaryKind} from '../../domain/goal';
import type {GoalProgress} from '../../domain/weekSummary';
import {
  formatPauseStatus,
  formatSessionFraction,
  formatSpokenSessionCount,
  formatTargets,
} from '../../format/goalText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useGoalCommands} from '../../hooks/useGoalCommands';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useToday} from '../../hooks/useToday';
import {LAYOUT_STYLES, SPACING} from '../../theme/layout';
import {type SwipeAction, SwipeActions} from './SwipeActions';

export const GoalRow = memo(function GoalRow({progress}: {progress: GoalProgress}): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const dateFormats = useDateFormats();
  const {requestPause, requestResume, requestDelete} = useGoalCommands();
  const {goal} = progress;
  const pauseStatus = formatPauseStatus(progress.pauseIntervals, today, dateFormats);
  const subtitle = pauseStatus ?? formatTargets(progress.targets);

  const actions: SwipeAction[] = [
    pauseStatus === null
      ? {label: 'Pause', icon: Pause, color: 'other', onPress: () => void requestPause(goal)}
      : {label: 'Resume', icon: Play, color: 'accent', onPress: () => void requestResume([goal])},
    {label: 'Delete', icon: Trash, color: 'destructive', onPress: () => void requestDelete(goal)},
  ];

  return (
    <SwipeActions actions={actions}>
      <Touchable
        label={`${goal.name}, ${formatSpokenSessionCount(progress)}, ${subtitle}`}
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => navigation.navigate('GoalDetail', {goalId: goal.id})}
        style={styles.row}
      >
        <Row>
          <ActivityIcon type={getPrimaryKind(goal).type} />
          <RowBody>
            <Row>
              <AppText variant="headline">{goal.name}</AppText>
              <AppText variant="headline" style={LAYOUT_STYLES.fixed}>
                {formatSessionFraction(progress)}
              </AppText>
            </Row>
            <AppText variant="subhead" color="secondaryText" style={styles.subtitle}>
              {subtitle}
            </AppText>
            <SessionBar progress={progress} />
          </RowBody>
          {!isLargeText && <Icon glyph={ChevronRight} color="secondaryText" size={18} />}
        </Row>
      </Touchable>
    </SwipeActions>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  subtitle: {marginBottom: SPACING.xs},
});
