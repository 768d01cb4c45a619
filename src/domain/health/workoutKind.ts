import memoize from 'lodash/memoize';
import startCase from 'lodash/startCase';
import {ACTIVITY_TYPES, type ActivityKind, type ActivityType, MAX_LABEL_LENGTH} from '../activityType';

/** Every `activityName` that react-native-health returns. It reports newer HealthKit types as Other. */
const ACTIVITY_NAMES: Record<ActivityType, string[]> = {
  running: ['Running', 'WheelchairRunPace'],
  walking: ['Walking', 'Hiking', 'WheelchairWalkPace'],
  cycling: ['Cycling', 'HandCycling'],
  strength: ['TraditionalStrengthTraining', 'FunctionalStrengthTraining', 'CoreTraining'],
  mobility: ['Yoga', 'Pilates', 'Flexibility', 'TaiChi', 'MindAndBody', 'Cooldown', 'PreparationAndRecovery'],
  dance: ['Dance', 'CardioDance', 'SocialDance', 'DanceInspiredTraining', 'Barre'],
  hiit: ['HighIntensityIntervalTraining'],
  other: [
    'AmericanFootball',
    'Archery',
    'AustralianFootball',
    'Badminton',
    'Baseball',
    'Basketball',
    'Bowling',
    'Boxing',
    'Climbing',
    'Cricket',
    'CrossCountrySkiing',
    'CrossTraining',
    'Curling',
    'DiscSports',
    'DownhillSkiing',
    'Elliptical',
    'EquestrianSports',
    'Fencing',
    'Fishing',
    'FitnessGaming',
    'Golf',
    'Gymnastics',
    'Handball',
    'Hockey',
    'Hunting',
    'JumpRope',
    'Kickboxing',
    'Lacrosse',
    'MartialArts',
    'MixedCardio',
    'MixedMetabolicCardioTraining',
    'Other',
    'PaddleSports',
    'Pickleball',
    'Play',
    'Racquetball',
    'Rowing',
    'Rugby',
    'Sailing',
    'SkatingSports',
    'SnowSports',
    'Snowboarding',
    'Soccer',
    'Softball',
    'Squash',
    'StairClimbing',
    'Stairs',
    'StepTraining',
    'SurfingSports',
    'Swimming',
    'TableTennis',
    'Tennis',
    'TrackAndField',
    'Volleyball',
    'WaterFitness',
    'WaterPolo',
    'WaterSports',
    'Wrestling',
  ],
};

/** Names that are no more specific than their type, and so get no label. */
const GENERIC_ACTIVITY_NAMES = [
  'Running',
  'Walking',
  'Cycling',
  'Dance',
  'HighIntensityIntervalTraining',
  'Other',
];

function createLabel(activityName: string): string | null {
  if (GENERIC_ACTIVITY_NAMES.includes(activityName)) return null;
  return startCase(activityName).replaceAll(' And ', ' and ').slice(0, MAX_LABEL_LENGTH).trim() || null;
}

/** An unknown `activityName` has the type `other`. Memoized, because an import calls it for each workout. */
export const getWorkoutKind = memoize((activityName: string): ActivityKind => ({
  type: ACTIVITY_TYPES.find(type => ACTIVITY_NAMES[type].includes(activityName)) ?? 'other',
  customLabel: createLabel(activityName),
}));

/** Returns every `customLabel` that a known workout of `types` can have, in alphabetical order. */
export function listWorkoutLabels(types: readonly ActivityType[] = ACTIVITY_TYPES): string[] {
  return types
    .flatMap(type => ACTIVITY_NAMES[type])
    .flatMap(activityName => getWorkoutKind(activityName).customLabel ?? [])
    .sort();
}
