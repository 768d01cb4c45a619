import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {SOURCE_NAMES, UNASSIGNED} from '../../format/activityText';
import {useQuery} from '../../hooks/useQuery';
import {useServices} from '../../hooks/useServices';
import type {Option} from '../../services/Dialogs';
import type {HistoryFilter} from '../../store/queries/history';
import {listExistingTimelines} from '../../store/queries/records';
import {LAYOUT_STYLES} from '../../theme/layout';

const SOURCE_OPTIONS: Option<HistoryFilter['source']>[] = [
  {label: 'All sources', value: undefined},
  {label: SOURCE_NAMES.manual, value: 'manual'},
  {label: SOURCE_NAMES.health, value: 'health'},
];

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterChip<Value>({title, options, value, onChange}: FilterChipProps<Value>): ReactNode {
  const {dialogs} = useServices();
  const label = options.find(option => option.value === value)?.label ?? title;

  async function handlePress(): Promise<void> {
    const option = await dialogs.chooseOption({title, options});
    if (option) onChange(option.value);
  }

  return (
    <Chip
      title={label}
      label={`${title}, ${label}`}
      trailingIcon={ChevronDown}
      isSelected={value !== undefined}
      onPress={() => void handlePress()}
    />
  );
}

interface FilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterBar({filter, onChange}: FilterBarProps): ReactNode {
  const goalOptions = useQuery<Option<HistoryFilter['goalId']>[]>(store => [
    {label: 'All goals', value: undefined},
    ...listExistingTimelines(store).map(({goal}) => ({label: goal.name, value: goal.id})),
    {label: UNASSIGNED, value: null},
  ]);

  return (
    <View style={LAYOUT_STYLES.wrap}>
      <FilterChip
        title="Filter by goal"
        options={goalOptions}
        value={filter.goalId}
        onChange={goalId => onChange({...filter, goalId})}
      />
      <FilterChip
        title="Filter by source"
        options={SOURCE_OPTIONS}
        value={filter.source}
        onChange={source => onChange({...filter, source})}
      />
      <Chip
        role="checkbox"
        title="Hidden"
        isSelected={filter.hidden}
        onPress={() => onChange({...filter, hidden: !filter.hidden})}
      />
    </View>
  );
}
