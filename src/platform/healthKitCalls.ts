import {z} from 'zod';
import {HealthSourceError} from '../services/HealthSource';

const HEALTH_QUERY_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 500;

export type HealthKitCallback = (error: unknown, result?: unknown) => void;

type HealthKitCall = (callback: HealthKitCallback) => void;

// The library types its errors as strings, but the native module passes plain objects.
const nativeErrorSchema = z.object({message: z.string()});

export function callHealthKit(startCall: HealthKitCall): Promise<unknown> {
  return new Promise((resolve, reject) => {
    startCall((error, result) => {
      if (error) {
        const message = nativeErrorSchema.safeParse(error).data?.message ?? JSON.stringify(error);
        reject(new HealthSourceError(`HealthKit call failed: ${message}`));
      } else {
        resolve(result);
      }
    });
  });
}

/** Retries once, because HealthKit queries fail just after the phone is unlocked. */
async function callWithRetry(startQuery: HealthKitCall): Promise<unknown> {
  try {
    return await callHealthKit(startQuery);
  } catch {
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    return callHealthKit(startQuery);
  }
}

/** One timeout covers the query and its retry. A callback after the timeout has no effect. */
export function runHealthKitQuery(startQuery: HealthKitCall): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new HealthSourceError(`HealthKit query exceeded the timeout of ${HEALTH_QUERY_TIMEOUT_MS} ms`),
        ),
      HEALTH_QUERY_TIMEOUT_MS,
    );
    callWithRetry(startQuery)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}
