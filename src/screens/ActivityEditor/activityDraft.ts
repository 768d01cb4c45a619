import {type Activity, MAX_DURATION_MIN, MAX_FUTURE_START_MIN} from '../../domain/activity';
import {type ActivityKind, type ActivityType, parseActivityKind} from '../../domain/activityType';
import type {NewActivityInput} from '../../actions/activities';
import {MS_PER_MINUTE} from '../../domain/localDate';
import {cleanOptionalText, parseWholeNumber} from '../../domain/typedInput';
import {formatRangeError, LABEL_LENGTH_ERROR, NOTE_LENGTH_ERROR} from '../../format/errorText';

/** The form's contents as typed. */
export interface ActivityDraft {
  type: ActivityType;
  customLabel: string;
  durationText: string;
  /** With `edge: 'end'` the start follows the duration. Without `epochMs` it follows the clock. */
  time: {edge: 'start' | 'end'; epochMs?: number};
  /** Undefined until the user chooses a goal. */
  goalId?: string | null;
  note: string;
}

export function getFieldErrorMessages(
  input: NewActivityInput,
  now: number,
): Record<'customLabel' | 'durationMin' | 'startAt' | 'note', string> {
  return {
    customLabel: LABEL_LENGTH_ERROR,
    durationMin: formatRangeError(MAX_DURATION_MIN),
    startAt:
      input.startAt > now
        ? `The start can’t be more than ${MAX_FUTURE_START_MIN} minutes from now.`
        : 'The start can’t be before the year 2000.',
    note: NOTE_LENGTH_ERROR,
  };
}

export function createActivityDraft(
  values: Pick<Activity, 'type' | 'customLabel' | 'durationMin'> & Partial<Activity>,
): ActivityDraft {
  return {
    type: values.type,
    customLabel: values.customLabel ?? '',
    durationText: String(values.durationMin),
    time: {edge: 'start', epochMs: values.startAt},
    goalId: values.goalId,
    note: values.note ?? '',
  };
}

function parseKind({type, customLabel}: ActivityDraft): ActivityKind {
  const label = type === 'other' ? cleanOptionalText(customLabel) : null;
  return parseActivityKind(label ?? type);
}

export function parseActivityDraft(draft: ActivityDraft, now: number): NewActivityInput {
  const durationMin = parseWholeNumber(draft.durationText);
  const {edge, epochMs = now} = draft.time;
  const elapsedMin = edge === 'end' && durationMin <= MAX_DURATION_MIN ? durationMin : 0;
  return {
    ...parseKind(draft),
    durationMin,
    startAt: epochMs - elapsedMin * MS_PER_MINUTE,
    goalId: draft.goalId,
    note: cleanOptionalText(draft.note),
  };
}
