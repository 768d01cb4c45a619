import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Activity} from '../domain/activity';
import {getLocalDate} from '../domain/localDate';
import {formatActivityTitle, SOURCE_NAMES} from '../format/activityText';
import {formatCredit} from '../format/numberText';
import {useDateFormats} from '../hooks/useDateFormats';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {LAYOUT_STYLES, SPACING} from '../theme/layout';
import {ActivityIcon} from './ActivityIcon';
import {AppText} from './AppText';
import {InlineIcon} from './Icon';
import {Row, RowBody} from './Row';
import {Touchable} from './Touchable';

interface ActivityRowProps {
  activity: Activity;
  /** Null when the activity counts toward no goal. */
  credit: number | null;
  goalName?: string;
}

export function ActivityRow({activity, credit, goalName}: ActivityRowProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {formatShortWeekday, formatLongDate, formatTime} = useDateFormats();
  const title = formatActivityTitle(activity);
  const date = getLocalDate(activity.startAt);
  const time = formatTime(activity.startAt);
  const spokenCredit = credit === null ? 'no credit' : `${formatCredit(credit)} credit`;
  const labelParts = [
    title,
    formatLongDate(date),
    time,
    SOURCE_NAMES[activity.source],
    goalName,
    spokenCredit,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ActivityDetail', {activityId: activity.id})}
      style={LAYOUT_STYLES.listRow}
    >
      <Row>
        <ActivityIcon type={activity.type} />
        <RowBody>
          <AppText style={styles.title}>{title}</AppText>
          <View style={LAYOUT_STYLES.inline}>
            <InlineIcon
              glyph={activity.source === 'health' ? Heart : Pencil}
              color="secondaryText"
              size={13}
            />
            <AppText variant="footnote" color="secondaryText">
              {[`${formatShortWeekday(date)} ${time}`, goalName].filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </RowBody>
        <View style={isLargeText ? styles.creditLine : styles.creditColumn}>
          <AppText variant="headline">{formatCredit(credit)}</AppText>
          <AppText variant="footnote" color="secondaryText">
            credit
          </AppText>
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {fontWeight: '500'},
  creditColumn: {alignItems: 'flex-end'},
  creditLine: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm},
});
