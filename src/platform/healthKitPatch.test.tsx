// Runs the patched index.js of react-native-health, which needs the React Native preset.
import {NativeModules} from 'react-native';
import type {HealthKitCallback} from './healthKitCalls';
import {createHealthKitSource} from './healthKitSource';

const initHealthKit = jest.fn((_options: object, callback: HealthKitCallback) => callback(null));

// The New Architecture keeps the methods of a native module on its prototype.
NativeModules.AppleHealthKit = Object.create({initHealthKit});

// The library reads its native module when it is loaded.
const appleHealthKit = jest.requireActual('react-native-health');

test('the export has the methods on the prototype of the native module', () => {
  expect(appleHealthKit.initHealthKit).toBe(initHealthKit);
});

test('the export has a constant for each permission that the app requests', async () => {
  await createHealthKitSource(appleHealthKit).requestReadAccess();

  expect(initHealthKit).toHaveBeenCalledWith(
    {
      permissions: {
        read: ['Workout', 'HeartRateVariability', 'RestingHeartRate', 'SleepAnalysis'],
        write: [],
      },
    },
    expect.any(Function),
  );
});
