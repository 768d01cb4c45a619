import {z} from 'zod';

export const ACTIVITY_TYPES = [
  'running',
  'strength',
  'mobility',
  'walking',
  'cycling',
  'dance',
  'hiit',
  'other',
] as const;

export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const MAX_LABEL_LENGTH = 40;

export const customLabelSchema = z.string().min(1).max(MAX_LABEL_LENGTH);

/** A type with an optional, more specific label, such as `mobility` with "Yoga". */
export interface ActivityKind {
  type: ActivityType;
  customLabel: string | null;
}

/** Labels are compared ignoring case, outer spaces and Unicode composition. */
export function normalizeLabel(label: string): string {
  return label.trim().normalize().toLowerCase();
}

/** Converts an entry of `Goal.activityTypes`, which is a type or a custom label, to an `ActivityKind`. */
export function parseActivityKind(typeOrLabel: string): ActivityKind {
  const normalizedLabel = normalizeLabel(typeOrLabel);
  const type = ACTIVITY_TYPES.find(candidate => candidate === normalizedLabel);
  return type ? {type, customLabel: null} : {type: 'other', customLabel: typeOrLabel};
}
