import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {FractionBar} from '../../components/FractionBar';
import {TextRow} from '../../components/ListRow';
import {Row, RowBody} from '../../components/Row';
import type {TypeTotal} from '../../domain/trends';
import {ACTIVITY_TYPE_NAMES} from '../../format/activityText';
import {formatTotalDuration} from '../../format/numberText';
import {LAYOUT_STYLES, SPACING} from '../../theme/layout';

export function TypeTotals({totals}: {totals: TypeTotal[]}): ReactNode {
  const maxMinutes = Math.max(...totals.map(total => total.totalMinutes));
  return (
    <ListCard>
      {totals.length === 0 && <TextRow text="No activities in this period yet." />}
      {totals.map(({type, totalMinutes}) => (
        <View key={type} accessible style={LAYOUT_STYLES.listRow}>
          <Row>
            <ActivityIcon type={type} />
            <RowBody style={styles.body}>
              <Row>
                <AppText>{ACTIVITY_TYPE_NAMES[type]}</AppText>
                <AppText variant="subhead" color="secondaryText">
                  {formatTotalDuration(totalMinutes)}
                </AppText>
              </Row>
              <FractionBar fraction={totalMinutes / maxMinutes} color={type} />
            </RowBody>
          </Row>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: {gap: SPACING.xs},
});
