import uniqBy from 'lodash/uniqBy';
import {MAX_LABEL_LENGTH, normalizeLabel, parseActivityKind} from '../../domain/activityType';
import {
  type GoalInput,
  MAX_GOAL_NAME_LENGTH,
  MAX_IDEAL_MINUTES,
  MAX_MIN_MINUTES,
  MAX_PER_WEEK,
} from '../../domain/goal';
import {cleanText, parseWholeNumber} from '../../domain/typedInput';
import {formatRangeError} from '../../format/errorText';

/** The form's contents as typed. */
export interface GoalDraft {
  name: string;
  activityTypes: string[];
  /** A custom type that has been typed but not yet added. Save includes it. */
  pendingLabel: string;
  minMinutes: string;
  idealMinutes: string;
  perWeek: string;
}

export const GOAL_FIELD_ERRORS = {
  name: `Enter a name of up to ${MAX_GOAL_NAME_LENGTH} characters.`,
  activityTypes: `Choose at least one type. Your own can have up to ${MAX_LABEL_LENGTH} characters.`,
  minMinutes: formatRangeError(MAX_MIN_MINUTES),
  idealMinutes: `Enter a whole number from your minimum up to ${MAX_IDEAL_MINUTES}.`,
  perWeek: formatRangeError(MAX_PER_WEEK),
};

export const NEW_GOAL: GoalInput = {
  name: '',
  activityTypes: [],
  minMinutes: 20,
  idealMinutes: 40,
  perWeek: 3,
};

export function createGoalDraft(goal: GoalInput): GoalDraft {
  return {
    name: goal.name,
    activityTypes: goal.activityTypes,
    pendingLabel: '',
    minMinutes: String(goal.minMinutes),
    idealMinutes: String(goal.idealMinutes),
    perWeek: String(goal.perWeek),
  };
}

/** Adds typed text as a custom label, or as the built-in type of that name. */
export function addActivityType(activityTypes: string[], typedText: string): string[] {
  const label = cleanText(typedText);
  if (label === '') return activityTypes;
  const {type, customLabel} = parseActivityKind(label);
  return uniqBy([...activityTypes, customLabel ?? type], normalizeLabel);
}

export function parseGoalDraft(draft: GoalDraft): GoalInput {
  return {
    name: cleanText(draft.name),
    activityTypes: addActivityType(draft.activityTypes, draft.pendingLabel),
    minMinutes: parseWholeNumber(draft.minMinutes),
    idealMinutes: parseWholeNumber(draft.idealMinutes),
    perWeek: parseWholeNumber(draft.perWeek),
  };
}
