import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {InlineIcon} from '../../components/Icon';
import {ActionRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import type {GoalTimeline} from '../../domain/goalTimeline';
import type {PauseInterval} from '../../domain/pauseInterval';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import {LAYOUT_STYLES} from '../../theme/layout';

function BreakRow({interval}: {interval: PauseInterval}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const {formatShortDate, formatDateRange} = useDateFormats();
  const {startDate, endDate} = interval;
  const title =
    endDate === null
      ? `From ${formatShortDate(startDate, today)}, no end date`
      : formatDateRange({startDate, endDate}, today);

  return (
    <Touchable
      label={`Edit break, ${title}`}
      onPress={() => navigation.navigate('EditBreak', {interval})}
      style={LAYOUT_STYLES.listRow}
    >
      <View style={LAYOUT_STYLES.inline}>
        <AppText style={LAYOUT_STYLES.fill}>{title}</AppText>
        <InlineIcon glyph={ChevronRight} color="secondaryText" size={18} />
      </View>
    </Touchable>
  );
}

export function BreakList({timeline: {goal, pauseIntervals}}: {timeline: GoalTimeline}): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Breaks">
      <ListCard>
        <ActionRow title="Take a break" onPress={() => navigation.navigate('NewBreak', {goalId: goal.id})} />
        {[...pauseIntervals].reverse().map(interval => (
          <BreakRow key={interval.id} interval={interval} />
        ))}
      </ListCard>
    </Section>
  );
}
