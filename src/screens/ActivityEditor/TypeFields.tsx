import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ListCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {LabelSuggestions} from '../../components/LabelSuggestions';
import {TextField} from '../../components/TextField';
import {ACTIVITY_TYPES} from '../../domain/activityType';
import {listUnmatchedSubtypeLabels} from '../../domain/labelSuggestions';
import {ACTIVITY_TYPE_NAMES} from '../../format/activityText';
import {useQuery} from '../../hooks/useQuery';
import {listGoalActivityTypes} from '../../store/queries/records';
import {LAYOUT_STYLES} from '../../theme/layout';
import type {ActivityDraft} from './activityDraft';

interface TypeFieldsProps {
  draft: ActivityDraft;
  labelError: string | undefined;
  onChange: (values: Partial<ActivityDraft>) => void;
}

export function TypeFields({draft, labelError, onChange}: TypeFieldsProps): ReactNode {
  const goalLabels = useQuery(listGoalActivityTypes);
  return (
    <>
      <View role="radiogroup" aria-label="Activity type" style={LAYOUT_STYLES.wrap}>
        {ACTIVITY_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            title={ACTIVITY_TYPE_NAMES[type]}
            activityType={type}
            isSelected={draft.type === type}
            onPress={() => onChange({type})}
          />
        ))}
      </View>
      {draft.type === 'other' && (
        <>
          <ListCard>
            <TextField
              label="Activity name"
              placeholder="Swimming, tennis, climbing…"
              value={draft.customLabel}
              error={labelError}
              onChangeText={customLabel => onChange({customLabel})}
            />
          </ListCard>
          <LabelSuggestions
            typedText={draft.customLabel}
            excludedLabels={[draft.customLabel, ...listUnmatchedSubtypeLabels(goalLabels)]}
            onSelect={customLabel => onChange({customLabel})}
          />
        </>
      )}
    </>
  );
}
