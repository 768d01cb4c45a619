import type {MetricAssessment, RecoveryAssessment} from '../domain/health/recovery';
import {formatCount, formatTotalDuration} from './numberText';

export const HEALTH_NOT_CONNECTED = 'Health not connected';

export function formatImportCounts(addedCount: number, skippedCount: number): string {
  const added = addedCount === 0 ? 'No new workouts' : formatCount(addedCount, 'new workout');
  return skippedCount === 0 ? added : `${added}, ${formatCount(skippedCount, 'unreadable record')} skipped`;
}

function formatMetric(name: string, unit: string, direction: string, metric: MetricAssessment): string {
  const reading = `${name} is ${Math.round(metric.currentValue)} ${unit}`;
  const baseline = Math.round(metric.baselineValue);
  if (metric.deviation === 'none') return `${reading}, and your usual is ${baseline}.`;
  return `${reading}, ${metric.deviation === 'small' ? 'a little' : 'well'} ${direction} your usual ${baseline}.`;
}

export function listRecoverySentences({hrv, restingHr, sleepMin}: RecoveryAssessment): string[] {
  const sentences = [
    hrv && formatMetric('HRV', 'ms', 'below', hrv),
    restingHr && formatMetric('Resting heart rate', 'bpm', 'above', restingHr),
    sleepMin === null ? null : `You slept ${formatTotalDuration(Math.round(sleepMin))}.`,
  ];
  return sentences.filter(sentence => sentence !== null);
}
