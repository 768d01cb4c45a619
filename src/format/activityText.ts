import type {Activity} from '../domain/activity';
import type {ActivityKind, ActivityType} from '../domain/activityType';
import {formatCount} from './numberText';

export const UNASSIGNED = 'Unassigned';

export const ACTIVITY_TYPE_NAMES: Record<ActivityType, string> = {
  running: 'Running',
  strength: 'Strength',
  mobility: 'Mobility',
  walking: 'Walking',
  cycling: 'Cycling',
  dance: 'Dance',
  hiit: 'HIIT',
  other: 'Other',
};

export const SOURCE_NAMES: Record<Activity['source'], string> = {manual: 'Manual', health: 'Apple Health'};

export function formatActivityKind({type, customLabel}: ActivityKind): string {
  return customLabel ?? ACTIVITY_TYPE_NAMES[type];
}

export function formatActivityTitle(activity: Activity): string {
  return `${formatActivityKind(activity)}, ${activity.durationMin} min`;
}

export function formatActivityCount(count: number): string {
  return formatCount(count, 'activity', 'activities');
}
