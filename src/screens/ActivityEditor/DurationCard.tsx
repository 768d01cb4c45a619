import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {NumberStepper} from '../../components/NumberStepper';
import {MAX_DURATION_MIN} from '../../domain/activity';
import type {GoalTargets} from '../../domain/goal';

interface DurationCardProps {
  text: string;
  /** The source of the Minimum and Ideal presets. */
  targets: GoalTargets | undefined;
  creditPreview: string | undefined;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function DurationCard({
  text,
  targets,
  creditPreview,
  error,
  onChangeText,
}: DurationCardProps): ReactNode {
  return (
    <Card>
      <View>
        <NumberStepper
          label="Duration in minutes"
          variant="display"
          text={text}
          step={5}
          maximum={MAX_DURATION_MIN}
          onChangeText={onChangeText}
        />
        <AppText aria-hidden variant="footnote" color="secondaryText" isCentered>
          minutes
        </AppText>
      </View>
      <FieldError message={error} />
      {targets && (
        <ButtonRow>
          <Button
            title={`Minimum ${targets.minMinutes}`}
            onPress={() => onChangeText(String(targets.minMinutes))}
          />
          <Button
            title={`Ideal ${targets.idealMinutes}`}
            onPress={() => onChangeText(String(targets.idealMinutes))}
          />
        </ButtonRow>
      )}
      {creditPreview !== undefined && (
        <AppText variant="subhead" color="secondaryText" isCentered>
          {creditPreview}
        </AppText>
      )}
    </Card>
  );
}
