import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {editGoal} from '../../actions/goals';
import {dismissSuggestion, dismissWeeklyReview} from '../../actions/guidance';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {InlineIcon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {type FrequencySuggestion, SUGGESTION_WEEK_COUNT} from '../../domain/weeklyReview';
import {formatCount, formatTotalDuration} from '../../format/numberText';
import {useAppContext} from '../../hooks/useAppContext';
import {useColors} from '../../hooks/useColors';
import {useQuery} from '../../hooks/useQuery';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';
import {findWeeklyReview} from '../../store/queries/today';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/layout';

function Suggestion({goal, perWeek}: FrequencySuggestion): ReactNode {
  const context = useAppContext();
  const colors = useColors();
  const {runGuardedWrite, runUndoableWrite} = useWriteFeedback();
  const text =
    perWeek < goal.perWeek
      ? `Going by your last ${SUGGESTION_WEEK_COUNT} weeks, ${goal.name} may fit better at ${perWeek} a week.`
      : `You went beyond your ${goal.name} goal in each of the last ${SUGGESTION_WEEK_COUNT} weeks. Ready for ${perWeek} a week?`;

  function handleApply(): void {
    void runUndoableWrite(
      () => editGoal(context, goal.id, {perWeek}),
      `${goal.name} is now ${perWeek} a week`,
    );
  }

  return (
    <View style={[styles.suggestion, {borderColor: colors.separator}]}>
      <AppText variant="subhead">{text}</AppText>
      <ButtonRow>
        <Button
          title={`Make it ${perWeek}`}
          label={`Make it ${perWeek} a week for ${goal.name}`}
          onPress={handleApply}
        />
        <Button
          variant="plain"
          title={`Keep ${goal.perWeek}`}
          label={`Keep ${goal.perWeek} a week for ${goal.name}`}
          onPress={() => void runGuardedWrite(() => dismissSuggestion(context, goal.id))}
        />
      </ButtonRow>
    </View>
  );
}

export const WeeklyReviewCard = memo(function WeeklyReviewCard(): ReactNode {
  const navigation = useNavigation();
  const context = useAppContext();
  const {runGuardedWrite} = useWriteFeedback();
  const review = useQuery(findWeeklyReview);
  if (!review) return null;

  const title = `Last week’s score: ${review.weekScore}`;
  const totals =
    review.totalMinutes === 0
      ? 'A quiet week. This one starts fresh.'
      : `${formatCount(review.creditedSessionCount, 'session')}, ${formatTotalDuration(review.totalMinutes)} of movement`;
  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          label={`${title}, ${totals}`}
          accessibilityHint="Explains the score"
          onPress={() => navigation.navigate('ScoreExplanation', {weekStart: review.week.startDate})}
          style={styles.summary}
        >
          <AppText variant="headline">{title}</AppText>
          <AppText variant="subhead" color="secondaryText">
            {totals}
          </AppText>
        </Touchable>
        <Touchable
          label="Dismiss weekly review"
          onPress={() => void runGuardedWrite(() => dismissWeeklyReview(context))}
          style={styles.dismissButton}
        >
          <InlineIcon glyph={X} color="secondaryText" size={20} />
        </Touchable>
      </View>
      {review.suggestions.map(suggestion => (
        <Suggestion key={suggestion.goal.id} {...suggestion} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'flex-start'},
  summary: {flex: 1, gap: SPACING.xxs},
  suggestion: {gap: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACING.md},
  dismissButton: {width: MIN_TARGET_SIZE, alignItems: 'flex-end'},
});
