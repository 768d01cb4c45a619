import get from 'lodash/get';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import type {HealthInputOptions} from 'react-native-health';
import type {HealthKitCallback} from '../../src/platform/healthKitCalls';
import type {HealthKitLibrary, HealthKitPermissions} from '../../src/platform/healthKitSource';

/** Records in react-native-health's result shapes. They are `unknown`, so that they can be malformed. */
export interface HealthRecords {
  workouts?: unknown[];
  hrvSamples?: unknown[];
  restingHeartRateSamples?: unknown[];
  sleepSamples?: unknown[];
}

/**
 * How queries respond. `denied` succeeds with no records, as HealthKit does. `timeout` withholds each callback
 * until `releaseCallbacks`. The permission prompt succeeds in every mode.
 */
export type HealthKitMode = 'allowed' | 'denied' | 'error' | 'timeout';

export interface FakeHealthKit extends HealthKitLibrary {
  /** Replaces all records. */
  setRecords: (records: HealthRecords) => void;
  setMode: (mode: HealthKitMode) => void;
  /** Calls the withheld callbacks, each with the records that matched when its query started. */
  releaseCallbacks: () => void;
  /** Returns null until the permission prompt is requested. */
  getRequestedPermissions: () => HealthKitPermissions | null;
}

type SelectRecords = (options: HealthInputOptions) => unknown[];

const PERMISSIONS = {
  Workout: 'Workout',
  HeartRateVariability: 'HeartRateVariability',
  RestingHeartRate: 'RestingHeartRate',
  SleepAnalysis: 'SleepAnalysis',
};

const LOCKED_DEVICE_ERROR = {
  code: 'ECOM.APPLE.HEALTHKIT6',
  domain: 'com.apple.healthkit',
  message: 'Protected health data is inaccessible',
};

/** The native parser yields nil for a date without milliseconds, which the fake turns into an exception. */
function parseOptionDate(date = ''): number {
  if (!/:\d\d\.\d{3}(Z|[+-]\d{4})$/.test(date)) {
    throw new Error(`Option date "${date}" has an invalid format`);
  }
  return Date.parse(date);
}

/** Selects by start, newest first. A record without a readable start matches every query. */
function indexRecords(startKey: string, records: unknown[] = []): SelectRecords {
  const entries = records.map(record => ({record, startMs: Date.parse(String(get(record, startKey)))}));
  const [undatedEntries, datedEntries] = partition(entries, entry => Number.isNaN(entry.startMs));
  const sortedEntries = sortBy(datedEntries, 'startMs');
  const startTimes = sortedEntries.map(entry => entry.startMs);

  return ({startDate, endDate, limit}) => {
    const matches = sortedEntries.slice(
      sortedIndex(startTimes, parseOptionDate(startDate)),
      sortedIndex(startTimes, parseOptionDate(endDate)),
    );
    return [...matches.reverse(), ...undatedEntries].slice(0, limit).map(entry => entry.record);
  };
}

function createIndexes(records: HealthRecords): Record<keyof HealthRecords, SelectRecords> {
  return {
    workouts: indexRecords('start', records.workouts),
    hrvSamples: indexRecords('startDate', records.hrvSamples),
    restingHeartRateSamples: indexRecords('startDate', records.restingHeartRateSamples),
    sleepSamples: indexRecords('startDate', records.sleepSamples),
  };
}

/** A fake of react-native-health, for use with `createHealthKitSource`. */
export function createFakeHealthKit(initialRecords: HealthRecords = {}): FakeHealthKit {
  let indexes = createIndexes(initialRecords);
  let mode: HealthKitMode = 'allowed';
  let requestedPermissions: HealthKitPermissions | null = null;
  const withheldCallbacks: (() => void)[] = [];

  function selectRecords(recordType: keyof HealthRecords, options: HealthInputOptions): unknown[] {
    return mode === 'denied' ? [] : indexes[recordType](options);
  }

  function sendResult(callback: HealthKitCallback, result: unknown): void {
    if (mode === 'timeout') withheldCallbacks.push(() => callback(null, result));
    else if (mode === 'error') void Promise.resolve().then(() => callback(LOCKED_DEVICE_ERROR));
    else void Promise.resolve().then(() => callback(null, result));
  }

  return {
    Constants: {Permissions: PERMISSIONS},
    initHealthKit({permissions}, callback) {
      requestedPermissions = permissions;
      void Promise.resolve().then(() => callback(null, true));
    },
    getAnchoredWorkouts: (options, callback) =>
      sendResult(callback, {anchor: 'YW5jaG9y', data: selectRecords('workouts', options)}),
    getHeartRateVariabilitySamples: (options, callback) =>
      sendResult(callback, selectRecords('hrvSamples', options)),
    getRestingHeartRateSamples: (options, callback) =>
      sendResult(callback, selectRecords('restingHeartRateSamples', options)),
    getSleepSamples: (options, callback) => sendResult(callback, selectRecords('sleepSamples', options)),

    setRecords(records) {
      indexes = createIndexes(records);
    },
    setMode(newMode) {
      mode = newMode;
    },
    releaseCallbacks() {
      for (const callback of withheldCallbacks.splice(0)) callback();
    },
    getRequestedPermissions: () => requestedPermissions,
  };
}
