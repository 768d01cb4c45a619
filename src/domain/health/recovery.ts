import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import {addDays, getDayStartMs, getLocalDate, MS_PER_MINUTE, type TimeRange} from '../localDate';
import {calculateLastNightSleepMin} from './sleep';

const MAX_SAMPLE_AGE_MS = 36 * 60 * MS_PER_MINUTE;
const BASELINE_DAY_COUNT = 28;
const MIN_BASELINE_DAY_COUNT = 7;
const HRV_THRESHOLD_RATIO = 0.15;
const RESTING_HR_THRESHOLD_BPM = 5;

// Larger than the floating-point error of a mean, so that a value exactly at a threshold never exceeds it.
const COMPARISON_TOLERANCE = 1e-9;

/** Belongs to the local date of `startMs`. A resting heart rate sample can span most of that day. */
export interface MetricSample extends TimeRange {
  value: number;
}

export interface RecoverySamples {
  hrvSamples: MetricSample[];
  restingHrSamples: MetricSample[];
  sleepIntervals: TimeRange[];
}

export const EMPTY_RECOVERY_SAMPLES: RecoverySamples = {
  hrvSamples: [],
  restingHrSamples: [],
  sleepIntervals: [],
};

interface MetricStatistics {
  /** The mean of the latest date that has a recent sample. Not rounded. */
  currentValue: number;
  /** The mean of the daily means before that date. Not rounded. */
  baselineValue: number;
  /** The population standard deviation of those daily means. */
  standardDeviation: number;
}

export interface MetricAssessment extends MetricStatistics {
  /**
   * `none` unless the metric indicates low recovery, which is HRV below or resting heart rate above its
   * threshold. Then `small` within one standard deviation of the baseline, and `large` beyond it.
   */
  deviation: 'none' | 'small' | 'large';
}

export interface RecoveryAssessment {
  isLow: boolean;
  /** In milliseconds. */
  hrv: MetricAssessment | null;
  /** In beats per minute. */
  restingHr: MetricAssessment | null;
  /** Last night's sleep. It does not affect `isLow`. */
  sleepMin: number | null;
}

/** Returns the range in which the HRV and resting heart rate samples that `assessRecovery` needs start. */
export function getMetricQueryRange(now: number): TimeRange {
  // A sample that ends on the earliest recent date can start on the date before it.
  const earliestCurrentDate = addDays(getLocalDate(now - MAX_SAMPLE_AGE_MS), -1);
  return {startMs: getDayStartMs(addDays(earliestCurrentDate, -BASELINE_DAY_COUNT)), endMs: now};
}

/** Uses daily means, because single HRV samples of one day vary by more than the threshold. */
function calculateStatistics(samples: MetricSample[], now: number): MetricStatistics | null {
  const pastSamples = samples.filter(sample => sample.startMs <= now);
  const recentSamples = pastSamples.filter(sample => now - sample.endMs <= MAX_SAMPLE_AGE_MS);
  const latestSample = maxBy(recentSamples, 'startMs');
  if (!latestSample) return null;

  const currentDate = getLocalDate(latestSample.startMs);
  const baselineStartDate = addDays(currentDate, -BASELINE_DAY_COUNT);
  const samplesByDate = groupBy(pastSamples, sample => getLocalDate(sample.startMs));
  const dailyMeans = Object.entries(samplesByDate)
    .filter(([date]) => date >= baselineStartDate && date < currentDate)
    .map(([, dateSamples]) => meanBy(dateSamples, 'value'));
  if (dailyMeans.length < MIN_BASELINE_DAY_COUNT) return null;

  const baselineValue = mean(dailyMeans);
  return {
    currentValue: meanBy(samplesByDate[currentDate], 'value'),
    baselineValue,
    standardDeviation: Math.sqrt(meanBy(dailyMeans, dailyMean => (dailyMean - baselineValue) ** 2)),
  };
}

function gradeDeviation(
  difference: number,
  threshold: number,
  standardDeviation: number,
): MetricAssessment['deviation'] {
  if (difference <= threshold + COMPARISON_TOLERANCE) return 'none';
  return difference <= standardDeviation + COMPARISON_TOLERANCE ? 'small' : 'large';
}

function assessHrv(statistics: MetricStatistics): MetricAssessment {
  const {currentValue, baselineValue, standardDeviation} = statistics;
  const threshold = baselineValue * HRV_THRESHOLD_RATIO;
  return {
    ...statistics,
    deviation: gradeDeviation(baselineValue - currentValue, threshold, standardDeviation),
  };
}

function assessRestingHr(statistics: MetricStatistics): MetricAssessment {
  const {currentValue, baselineValue, standardDeviation} = statistics;
  const deviation = gradeDeviation(currentValue - baselineValue, RESTING_HR_THRESHOLD_BPM, standardDeviation);
  return {...statistics, deviation};
}

/** Returns null unless HRV or resting heart rate has both a recent sample and a baseline. */
export function assessRecovery(samples: RecoverySamples, now: number): RecoveryAssessment | null {
  const hrvStatistics = calculateStatistics(samples.hrvSamples, now);
  const restingHrStatistics = calculateStatistics(samples.restingHrSamples, now);
  if (!hrvStatistics && !restingHrStatistics) return null;

  const hrv = hrvStatistics && assessHrv(hrvStatistics);
  const restingHr = restingHrStatistics && assessRestingHr(restingHrStatistics);
  return {
    isLow: [hrv, restingHr].some(metric => metric !== null && metric.deviation !== 'none'),
    hrv,
    restingHr,
    sleepMin: calculateLastNightSleepMin(samples.sleepIntervals, now),
  };
}

export function isRecoveryWellBelowUsual(recovery: RecoveryAssessment | null): boolean {
  return recovery?.hrv?.deviation === 'large' || recovery?.restingHr?.deviation === 'large';
}
