import {MAX_NOTE_LENGTH} from '../domain/activity';
import {MAX_LABEL_LENGTH} from '../domain/activityType';

export const SAVE_ERROR = "Couldn't save, try again";
export const LOAD_ERROR = 'Couldn’t load your activities';
export const LABEL_LENGTH_ERROR = `Keep the activity name to ${MAX_LABEL_LENGTH} characters.`;
export const NOTE_LENGTH_ERROR = `Keep the note to ${MAX_NOTE_LENGTH} characters.`;

export function formatRangeError(maximum: number): string {
  return `Enter a whole number from 1 to ${maximum}.`;
}
