import type {ActivityResult, Assignment} from '../domain/activityResult';
import type {LocalDate} from '../domain/localDate';
import {containsDate} from '../domain/week';
import {formatActivityKind} from './activityText';
import type {DateFormats} from './dateFormats';
import {formatCredit} from './numberText';

export function formatCreditPreview(assignment: Assignment | null): string {
  if (!assignment) return 'Kept in your history, without a goal';
  const {goal, targets, credit, isEligible} = assignment;
  if (credit === 0) {
    return `Every bit of movement is good. This is kept in your history, but earns no credit below the ${targets.minMinutes} min minimum for ${goal.name}.`;
  }
  const sentence = `Counts toward ${goal.name} with ${formatCredit(credit)} credit`;
  return isEligible ? sentence : `${sentence}. That goal isn’t in that week’s score so far.`;
}

export function formatLoggedMessage(
  {activity, week, completesGoal}: ActivityResult,
  today: LocalDate,
  dateFormats: DateFormats,
): string {
  const sentence = `Logged ${activity.durationMin} min ${formatActivityKind(activity)}`;
  if (!containsDate(week, today)) {
    return `${sentence} in the week of ${dateFormats.formatShortDate(week.startDate, today)}`;
  }
  return completesGoal ? `${sentence}. Goal met!` : sentence;
}
