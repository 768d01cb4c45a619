import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {NoGoalsState} from '../../components/NoGoalsState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {isRecoveryWellBelowUsual} from '../../domain/health/recovery';
import {buildWeekPlan} from '../../domain/weekPlan';
import {getWeekStatus} from '../../domain/weekStatus';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {getWeekPlanInput} from '../../store/queries/today';
import {SPACING} from '../../theme/layout';
import {AllPausedState} from './AllPausedState';
import {DuplicateCard} from './DuplicateCard';
import {EndedWeeksCard} from './EndedWeeksCard';
import {RecommendationList} from './RecommendationList';
import {RecoveryBanner} from './RecoveryBanner';
import {useRecovery} from './useRecovery';
import {WeekCard} from './WeekCard';

function WeekGuidance(): ReactNode {
  const recovery = useRecovery();
  const planInput = useQuery((store, today) =>
    getWeekPlanInput(store, today, isRecoveryWellBelowUsual(recovery)),
  );
  const plan = useMemo(() => buildWeekPlan(planInput), [planInput]);
  const {summary, today} = planInput;
  const status = getWeekStatus(summary, plan, today);

  return (
    <>
      {/* These come first so that their button is visible without scrolling on the smallest iPhone. */}
      {status.state === 'allPaused' && <AllPausedState />}
      {status.state === 'noGoals' && (
        <ListCard>
          <NoGoalsState />
        </ListCard>
      )}
      <WeekCard planInput={planInput} plan={plan} status={status} />
      {recovery && <RecoveryBanner recovery={recovery} />}
      <DuplicateCard summary={summary} />
      <EndedWeeksCard />
      <RecommendationList summary={summary} plan={plan} isRecoveryLow={recovery?.isLow ?? false} />
    </>
  );
}

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const {formatLongDate} = useDateFormats();

  return (
    <>
      <ScreenScrollView>
        <AppText variant="subhead" color="secondaryText">
          {formatLongDate(today)}
        </AppText>
        <WeekGuidance />
      </ScreenScrollView>
      <View style={styles.footer}>
        <Button
          variant="filled"
          icon={Plus}
          title="Log activity"
          onPress={() => navigation.navigate('LogActivity', {})}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
