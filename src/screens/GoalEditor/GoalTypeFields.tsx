import union from 'lodash/union';
import xor from 'lodash/xor';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ListCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {LabelSuggestions} from '../../components/LabelSuggestions';
import {Section} from '../../components/Section';
import {TextField} from '../../components/TextField';
import {ACTIVITY_TYPES, parseActivityKind} from '../../domain/activityType';
import {formatActivityKind} from '../../format/activityText';
import {LAYOUT_STYLES} from '../../theme/layout';
import {addActivityType, type GoalDraft} from './goalDraft';

interface GoalTypeFieldsProps {
  draft: GoalDraft;
  error: string | undefined;
  onChange: (values: Partial<GoalDraft>) => void;
}

export function GoalTypeFields({
  draft: {activityTypes, pendingLabel},
  error,
  onChange,
}: GoalTypeFieldsProps): ReactNode {
  function handleAddLabel(label: string): void {
    onChange({activityTypes: addActivityType(activityTypes, label), pendingLabel: ''});
  }

  return (
    <Section title="What counts" error={error}>
      <View style={LAYOUT_STYLES.wrap}>
        {union(ACTIVITY_TYPES, activityTypes).map(typeOrLabel => {
          const kind = parseActivityKind(typeOrLabel);
          return (
            <Chip
              key={typeOrLabel}
              role="checkbox"
              title={formatActivityKind(kind)}
              activityType={kind.type}
              isSelected={activityTypes.includes(typeOrLabel)}
              onPress={() => onChange({activityTypes: xor(activityTypes, [typeOrLabel])})}
            />
          );
        })}
      </View>
      <ListCard>
        <TextField
          label="Your own type"
          placeholder="Optional"
          value={pendingLabel}
          onChangeText={text => onChange({pendingLabel: text})}
          onSubmitEditing={() => handleAddLabel(pendingLabel)}
        />
      </ListCard>
      <LabelSuggestions typedText={pendingLabel} excludedLabels={activityTypes} onSelect={handleAddLabel} />
    </Section>
  );
}
