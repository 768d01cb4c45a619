import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {Section} from '../../components/Section';
import {getPrimaryKind, type GoalInput} from '../../domain/goal';
import {formatTargets} from '../../format/goalText';
import {SPACING} from '../../theme/layout';

const GOAL_TEMPLATES: GoalInput[] = [
  {name: 'Brisk walks', activityTypes: ['walking'], minMinutes: 15, idealMinutes: 30, perWeek: 5},
  {name: 'Easy runs', activityTypes: ['running'], minMinutes: 20, idealMinutes: 40, perWeek: 3},
  {name: 'Full-body strength', activityTypes: ['strength'], minMinutes: 20, idealMinutes: 45, perWeek: 2},
  {name: 'Stretch and yoga', activityTypes: ['mobility'], minMinutes: 10, idealMinutes: 20, perWeek: 3},
  {
    name: 'Any cardio',
    activityTypes: [
      'cycling',
      'running',
      'dance',
      'hiit',
      'Swimming',
      'Rowing',
      'Elliptical',
      'Mixed Cardio',
    ],
    minMinutes: 20,
    idealMinutes: 45,
    perWeek: 3,
  },
];

interface GoalTemplatesProps {
  /** The form's current name. A template keeps it when the user typed it. */
  name: string;
  onSelect: (goal: GoalInput) => void;
}

export function GoalTemplates({name, onSelect}: GoalTemplatesProps): ReactNode {
  const isNameTyped = name !== '' && GOAL_TEMPLATES.every(template => template.name !== name);
  return (
    <Section title="Start from a template">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {GOAL_TEMPLATES.map(template => {
          const {type} = getPrimaryKind(template);
          return (
            <Chip
              key={template.name}
              title={template.name}
              label={`${template.name}, ${formatTargets(template)}`}
              activityType={type}
              onPress={() => onSelect(isNameTyped ? {...template, name} : template)}
            />
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Scrolls from edge to edge of the screen.
  scrollView: {marginHorizontal: -SPACING.lg},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
