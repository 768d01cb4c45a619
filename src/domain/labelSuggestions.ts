import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';
import {ACTIVITY_TYPES, normalizeLabel} from './activityType';
import {listWorkoutLabels} from './health/workoutKind';

const MAX_SUGGESTION_COUNT = 4;
const COMMON_WORKOUT_LABELS = ['Swimming', 'Yoga', 'Tennis', 'Hiking'];

/** Suggests the user's own labels first, then Health's, so that a custom type matches imported workouts. */
export function suggestLabels(typedText: string, usedLabels: string[], excludedLabels: string[]): string[] {
  const searchText = normalizeLabel(typedText);
  const labels = uniqBy([...usedLabels, ...COMMON_WORKOUT_LABELS, ...listWorkoutLabels()], normalizeLabel);
  return differenceBy(labels, [...ACTIVITY_TYPES, ...excludedLabels], normalizeLabel)
    .filter(label => normalizeLabel(label).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/**
 * Returns Health's labels for kinds of a built-in type, such as Yoga for mobility, that no goal lists. Logged
 * with the type `other`, they would not match the goal for that built-in type.
 */
export function listUnmatchedSubtypeLabels(goalLabels: string[]): string[] {
  return differenceBy(listWorkoutLabels(without(ACTIVITY_TYPES, 'other')), goalLabels, normalizeLabel);
}
