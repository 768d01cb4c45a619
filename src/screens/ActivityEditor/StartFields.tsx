import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow} from '../../components/Button';
import {DateTimeRow} from '../../components/ListRow';
import {addDays, combineDateAndTime, getLocalDate, getLocalTime} from '../../domain/localDate';
import {useServices} from '../../hooks/useServices';
import {SPACING} from '../../theme/layout';
import type {ActivityDraft} from './activityDraft';

interface StartFieldsProps {
  startAt: number;
  error: string | undefined;
  onChange: (time: ActivityDraft['time']) => void;
}

export function StartFields({startAt, error, onChange}: StartFieldsProps): ReactNode {
  const {clock} = useServices();

  function handleYesterday(): void {
    const yesterday = addDays(getLocalDate(clock.getNow()), -1);
    onChange({edge: 'start', epochMs: combineDateAndTime(yesterday, getLocalTime(startAt))});
  }

  return (
    <View>
      <DateTimeRow
        label="Started"
        mode="datetime"
        value={startAt}
        error={error}
        onChange={epochMs => onChange({edge: 'start', epochMs})}
      />
      <View style={styles.presets}>
        <ButtonRow>
          <Button title="Just finished" onPress={() => onChange({edge: 'end', epochMs: clock.getNow()})} />
          <Button title="Yesterday" onPress={handleYesterday} />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
