import {getMetricQueryRange, type RecoverySamples} from '../../domain/health/recovery';
import {getSleepQueryRange} from '../../domain/health/sleep';
import type {HealthContext} from './ImportContext';

function getFulfilledSamples<Sample>(result: PromiseSettledResult<Sample[]>): Sample[] {
  return result.status === 'fulfilled' ? result.value : [];
}

/** Never rejects. Recovery data is optional, so a failed query counts as one without samples. */
export async function readRecoverySamples({clock, healthSource}: HealthContext): Promise<RecoverySamples> {
  const now = clock.getNow();
  const metricRange = getMetricQueryRange(now);
  const [hrvResult, restingHrResult, sleepResult] = await Promise.allSettled([
    healthSource.readHrvSamples(metricRange),
    healthSource.readRestingHrSamples(metricRange),
    healthSource.readSleepIntervals(getSleepQueryRange(now)),
  ]);
  return {
    hrvSamples: getFulfilledSamples(hrvResult),
    restingHrSamples: getFulfilledSamples(restingHrResult),
    sleepIntervals: getFulfilledSamples(sleepResult),
  };
}

export function hasRecoverySample({hrvSamples, restingHrSamples, sleepIntervals}: RecoverySamples): boolean {
  return hrvSamples.length + restingHrSamples.length + sleepIntervals.length > 0;
}
