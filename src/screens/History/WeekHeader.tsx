import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {ListCard} from '../../components/Card';
import {TextRow} from '../../components/ListRow';
import {Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {formatCount, formatScore} from '../../format/numberText';
import {formatWeekTitle} from '../../format/weekText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import type {EmptyWeeksItem, WeekHeaderItem} from '../../store/queries/history';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/layout';

function formatScoreBadge(weekScore: number | null): string {
  return `Score ${formatScore(weekScore)}`;
}

function HeaderContent({title, weekScore}: {title: string; weekScore: number | null | undefined}): ReactNode {
  return (
    <Row style={styles.header}>
      <AppText variant="subheadStrong" color="secondaryText">
        {title}
      </AppText>
      {weekScore !== undefined && <Badge text={formatScoreBadge(weekScore)} />}
    </Row>
  );
}

export function WeekHeader({week, weekScore}: Pick<WeekHeaderItem, 'week' | 'weekScore'>): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const title = formatWeekTitle(week, today, useDateFormats());
  return (
    <Touchable
      label={`${title}, ${formatScoreBadge(weekScore)}`}
      accessibilityHint="Explains the score"
      onPress={() => navigation.navigate('ScoreExplanation', {weekStart: week.startDate})}
    >
      <HeaderContent title={title} weekScore={weekScore} />
    </Touchable>
  );
}

export function EmptyWeeks({item, isFiltered}: {item: EmptyWeeksItem; isFiltered: boolean}): ReactNode {
  const {week, startDate, weekCount, weekScore} = item;
  const today = useToday();
  const {formatDateRange} = useDateFormats();
  const emptyText = isFiltered ? 'No matching activities' : 'No activities';
  return (
    <>
      {weekCount === 1 ? (
        <WeekHeader week={week} weekScore={weekScore ?? null} />
      ) : (
        <View accessible>
          <HeaderContent
            title={formatDateRange({startDate, endDate: week.endDate}, today)}
            weekScore={weekScore}
          />
        </View>
      )}
      <ListCard>
        <TextRow text={weekCount === 1 ? emptyText : `${emptyText} for ${formatCount(weekCount, 'week')}`} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
