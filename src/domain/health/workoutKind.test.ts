import {getWorkoutKind, listWorkoutLabels} from './workoutKind';

describe('getWorkoutKind', () => {
  test.each([
    ['Running', 'running', null],
    ['WheelchairRunPace', 'running', 'Wheelchair Run Pace'],
    ['Walking', 'walking', null],
    ['Hiking', 'walking', 'Hiking'],
    ['WheelchairWalkPace', 'walking', 'Wheelchair Walk Pace'],
    ['Cycling', 'cycling', null],
    ['HandCycling', 'cycling', 'Hand Cycling'],
    ['TraditionalStrengthTraining', 'strength', 'Traditional Strength Training'],
    ['FunctionalStrengthTraining', 'strength', 'Functional Strength Training'],
    ['CoreTraining', 'strength', 'Core Training'],
    ['Yoga', 'mobility', 'Yoga'],
    ['Pilates', 'mobility', 'Pilates'],
    ['Flexibility', 'mobility', 'Flexibility'],
    ['TaiChi', 'mobility', 'Tai Chi'],
    ['MindAndBody', 'mobility', 'Mind and Body'],
    ['Cooldown', 'mobility', 'Cooldown'],
    ['PreparationAndRecovery', 'mobility', 'Preparation and Recovery'],
    ['Dance', 'dance', null],
    ['CardioDance', 'dance', 'Cardio Dance'],
    ['SocialDance', 'dance', 'Social Dance'],
    ['DanceInspiredTraining', 'dance', 'Dance Inspired Training'],
    ['Barre', 'dance', 'Barre'],
    ['HighIntensityIntervalTraining', 'hiit', null],
    ['TableTennis', 'other', 'Table Tennis'],
    ['Other', 'other', null],
    ['UnderwaterDiving', 'other', 'Underwater Diving'],
    ['', 'other', null],
  ])('maps "%s" to type %s and label %s', (activityName, type, customLabel) => {
    expect(getWorkoutKind(activityName)).toEqual({type, customLabel});
  });

  test('truncates the label of an unknown name to 40 characters', () => {
    expect(getWorkoutKind('x'.repeat(41)).customLabel).toHaveLength(40);
  });
});

describe('listWorkoutLabels', () => {
  test('is in alphabetical order', () => {
    expect(listWorkoutLabels().slice(0, 5)).toEqual([
      'American Football',
      'Archery',
      'Australian Football',
      'Badminton',
      'Barre',
    ]);
  });

  test('omits a name that equals its type', () => {
    expect(listWorkoutLabels()).not.toContain('Running');
  });
});
