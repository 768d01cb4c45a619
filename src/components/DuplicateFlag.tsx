import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {setActivityHidden} from '../actions/activities';
import {dismissDuplicateFlag} from '../actions/health/dismissDuplicateFlag';
import type {Activity} from '../domain/activity';
import type {DuplicatePair} from '../domain/health/duplicates';
import {useAppContext} from '../hooks/useAppContext';
import {useDateFormats} from '../hooks/useDateFormats';
import {useWriteFeedback} from '../hooks/useWriteFeedback';
import {LAYOUT_STYLES, SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Button, ButtonRow} from './Button';

/** `activity` is the member of `pair` that "Hide this one" hides. */
export function DuplicateFlag({activity, pair}: {activity: Activity; pair: DuplicatePair}): ReactNode {
  const context = useAppContext();
  const {formatTime} = useDateFormats();
  const {runUndoableWrite} = useWriteFeedback();
  const {manualActivity, healthActivity} = pair;
  const otherText =
    activity.source === 'manual'
      ? `the ${formatTime(healthActivity.startAt)} workout`
      : `your ${formatTime(manualActivity.startAt)} entry`;

  function handleHide(): void {
    void runUndoableWrite(() => setActivityHidden(context, activity.id, true), 'Activity hidden');
  }

  function handleKeepBoth(): void {
    void runUndoableWrite(
      () => dismissDuplicateFlag(context, manualActivity.id, healthActivity.id),
      'Both kept',
    );
  }

  return (
    <View style={styles.flag}>
      <View style={LAYOUT_STYLES.wrap} accessible>
        <Badge text="Possible duplicate" color="notice" />
        <AppText variant="footnote" color="secondaryText">
          of {otherText}
        </AppText>
      </View>
      <ButtonRow>
        <Button title="Hide this one" onPress={handleHide} />
        <Button title="Keep both" onPress={handleKeepBoth} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {gap: SPACING.sm},
});
