import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {ActivitiesLoader} from '../../components/ActivitiesLoader';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Section} from '../../components/Section';
import {addDays, DAYS_PER_WEEK} from '../../domain/localDate';
import {calculateTrends, type Trends} from '../../domain/trends';
import {formatCount, formatScore} from '../../format/numberText';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {listRecentWeekSummaries} from '../../store/queries/weeks';
import {PERIOD_WEEK_COUNTS, PeriodSelector} from './PeriodSelector';
import {ScoreChart} from './ScoreChart';
import {TypeTotals} from './TypeTotals';
import {YearGrid} from './YearGrid';

function describeConsistency({nonEmptyWeekCount, activeWeekCount}: Trends): string {
  if (activeWeekCount === 0) return 'Your average appears after your first full week with a goal.';
  return `You moved in ${nonEmptyWeekCount} of your last ${formatCount(activeWeekCount, 'active week')}.`;
}

function TrendCharts(): ReactNode {
  const today = useToday();
  const isSubscribed = useIsFocused();
  const [weekCount, setWeekCount] = useState(PERIOD_WEEK_COUNTS['12 weeks']);
  const yearSummaries = useQuery(store => listRecentWeekSummaries(store, PERIOD_WEEK_COUNTS.Year, today), {
    isSubscribed,
  });
  const summaries = yearSummaries.slice(-weekCount);
  const trends = calculateTrends(summaries, today);

  return (
    <>
      <PeriodSelector weekCount={weekCount} onChange={setWeekCount} />
      <Card>
        <View accessible>
          <AppText variant="footnote" color="secondaryText">
            Average score
          </AppText>
          <AppText variant="display">{formatScore(trends.averageScore)}</AppText>
          <AppText variant="subhead" color="secondaryText">
            {describeConsistency(trends)}
          </AppText>
        </View>
        <ScoreChart summaries={summaries} />
      </Card>
      <Section
        title="Your year, week by week"
        footer="A stronger color is a higher score. Tap a week to see how it adds up."
      >
        <Card>
          <YearGrid summaries={yearSummaries} />
        </Card>
      </Section>
      <Section title="Time moving">
        <TypeTotals totals={trends.typeTotals} />
      </Section>
    </>
  );
}

export function TrendsScreen(): ReactNode {
  const today = useToday();
  return (
    <ScreenScrollView>
      <ActivitiesLoader sinceDate={addDays(today, -PERIOD_WEEK_COUNTS.Year * DAYS_PER_WEEK)}>
        <TrendCharts />
      </ActivitiesLoader>
    </ScreenScrollView>
  );
}
