import type {Recommendation} from '../domain/recommendation';
import {formatMinuteRange} from './goalText';

export const EASIER_SESSION_ADVICE = 'Consider an easier session.';

export function formatRecommendation(recommendation: Recommendation): string {
  switch (recommendation.state) {
    case 'doneToday':
      return recommendation.isAnotherSessionNeeded
        ? 'Done today\nAnother session today also counts.'
        : 'Done today';
    case 'goalMet':
      return 'Goal met, optional easy session';
    case 'todayMatters': {
      const duration = formatMinuteRange(recommendation.minMinutes, recommendation.maxMinutes);
      return `Today matters.\n${duration} ${recommendation.isOnPace ? 'today keeps you on pace' : 'still counts'}.`;
    }
    case 'flexible': {
      const {remainingDayCount, suggestedMinutes} = recommendation;
      return `Flexible, any of the next ${remainingDayCount} days.\n${suggestedMinutes} min suggested.`;
    }
  }
}

export function formatRecoveryAdvice(lowIntensityGoalName: string | undefined): string {
  return lowIntensityGoalName
    ? `${EASIER_SESSION_ADVICE} ${lowIntensityGoalName} is a gentle option.`
    : EASIER_SESSION_ADVICE;
}
