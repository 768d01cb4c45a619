import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {NumberStepper} from '../../components/NumberStepper';
import {Row} from '../../components/Row';
import {type GoalTargets, MAX_IDEAL_MINUTES, MAX_MIN_MINUTES, MAX_PER_WEEK} from '../../domain/goal';
import {LAYOUT_STYLES} from '../../theme/layout';
import type {GoalDraft} from './goalDraft';

const TARGET_FIELDS = [
  {field: 'minMinutes', label: 'Minimum minutes', step: 5, maximum: MAX_MIN_MINUTES},
  {field: 'idealMinutes', label: 'Ideal minutes', step: 5, maximum: MAX_IDEAL_MINUTES},
  {field: 'perWeek', label: 'Sessions per week', step: 1, maximum: MAX_PER_WEEK},
] as const;

interface TargetFieldsProps {
  draft: GoalDraft;
  errors: Partial<Record<keyof GoalTargets, string>>;
  onChange: (values: Partial<GoalDraft>) => void;
}

export function TargetFields({draft, errors, onChange}: TargetFieldsProps): ReactNode {
  return (
    <ListCard>
      {TARGET_FIELDS.map(({field, ...stepperProps}) => (
        <View key={field} style={LAYOUT_STYLES.listRow}>
          <Row>
            <AppText aria-hidden>{stepperProps.label}</AppText>
            <NumberStepper
              {...stepperProps}
              text={draft[field]}
              onChangeText={text => onChange({[field]: text})}
            />
          </Row>
          <FieldError message={errors[field]} />
        </View>
      ))}
    </ListCard>
  );
}
