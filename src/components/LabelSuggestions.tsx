import type {ReactNode} from 'react';
import {View} from 'react-native';
import {suggestLabels} from '../domain/labelSuggestions';
import {useAppContext} from '../hooks/useAppContext';
import {useAsyncResult} from '../hooks/useAsyncResult';
import {useQuery} from '../hooks/useQuery';
import {listGoalActivityTypes} from '../store/queries/records';
import {LAYOUT_STYLES} from '../theme/layout';
import {Chip} from './Chip';

interface LabelSuggestionsProps {
  typedText: string;
  excludedLabels: string[];
  onSelect: (label: string) => void;
}

export function LabelSuggestions({typedText, excludedLabels, onSelect}: LabelSuggestionsProps): ReactNode {
  const {store} = useAppContext();
  const goalLabels = useQuery(listGoalActivityTypes);
  const history = useAsyncResult(store.readCustomLabels);
  const usedLabels = [...goalLabels, ...(history.status === 'resolved' ? history.value : [])];
  const labels = suggestLabels(typedText, usedLabels, excludedLabels);

  if (labels.length === 0) return null;
  return (
    <View style={LAYOUT_STYLES.wrap}>
      {labels.map(label => (
        <Chip key={label} title={label} label={`Use ${label}`} onPress={() => onSelect(label)} />
      ))}
    </View>
  );
}
