import {roundHalfUp} from '../domain/score';

export const NO_VALUE = '—';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatCredit(credit: number | null): string {
  return credit === null ? NO_VALUE : (roundHalfUp(credit * 100) / 100).toFixed(2);
}

export function formatScore(weekScore: number | null): string {
  return weekScore === null ? NO_VALUE : String(weekScore);
}

export function formatTotalDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatSpokenScore(weekScore: number | null): string {
  return weekScore === null ? 'Idem Score, none yet' : `Idem Score, ${weekScore} out of 100`;
}
