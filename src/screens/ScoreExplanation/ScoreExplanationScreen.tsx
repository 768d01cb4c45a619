import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ActivitiesLoader} from '../../components/ActivitiesLoader';
import {AppText} from '../../components/AppText';
import {Card, ListCard} from '../../components/Card';
import {TextRow} from '../../components/ListRow';
import {Row, RowBody} from '../../components/Row';
import {ScoreRing} from '../../components/ScoreRing';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Section} from '../../components/Section';
import {existsInWeek} from '../../domain/goalTimeline';
import type {LocalDate} from '../../domain/localDate';
import {listGoalShares} from '../../domain/scoreExplanation';
import {createWeek} from '../../domain/week';
import {formatSpokenScore} from '../../format/numberText';
import {formatWeekTitle} from '../../format/weekText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {getWeekSummary} from '../../store/queries/weeks';
import {GoalShareCard} from './GoalShareCard';

const CREDIT_RULE =
  'A session at your minimum earns 0.70 credit, rising to 1.00 at your ideal. A goal has all its points once its credits add up to its sessions per week, and extra sessions help too.';

function describeShares(goalCount: number): string {
  if (goalCount === 0) return 'There is no score, because no goal was active in this week.';
  return goalCount === 1
    ? 'Your one goal is worth all 100 points.'
    : `Your ${goalCount} goals share 100 points equally.`;
}

function ScoreExplanation({weekStart}: {weekStart: LocalDate}): ReactNode {
  const today = useToday();
  const dateFormats = useDateFormats();
  const summary = useQuery(store => getWeekSummary(store, createWeek(weekStart), today));
  const shares = listGoalShares(summary, today);
  const pausedGoals = summary.goalProgress.filter(
    ({goal, isEligible}) => !isEligible && existsInWeek(goal, summary.week),
  );

  return (
    <>
      <Card>
        <Row>
          <View accessible role="img" aria-label={formatSpokenScore(summary.weekScore)}>
            <ScoreRing summary={summary} />
          </View>
          <RowBody>
            <AppText role="heading" variant="title">
              {formatWeekTitle(summary.week, today, dateFormats)}
            </AppText>
            <AppText variant="subhead" color="secondaryText">
              {describeShares(shares.length)}
            </AppText>
          </RowBody>
        </Row>
      </Card>
      {shares.map(share => (
        <GoalShareCard key={share.progress.goal.id} share={share} />
      ))}
      {pausedGoals.length > 0 && (
        <Section title="Paused, so not counted">
          <ListCard>
            {pausedGoals.map(({goal}) => (
              <TextRow key={goal.id} text={goal.name} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="How credit works">
        <ListCard>
          <TextRow text={CREDIT_RULE} />
        </ListCard>
      </Section>
    </>
  );
}

export function ScoreExplanationScreen({route}: StaticScreenProps<{weekStart: LocalDate}>): ReactNode {
  const {weekStart} = route.params;
  return (
    <ScreenScrollView>
      <ActivitiesLoader sinceDate={weekStart}>
        <ScoreExplanation weekStart={weekStart} />
      </ActivitiesLoader>
    </ScreenScrollView>
  );
}
