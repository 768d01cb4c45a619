import {EMPTY_RECOVERY_SAMPLES, type RecoverySamples} from '../../domain/health/recovery';
import {createTaskQueue} from '../../store/taskQueue';
import {updateSettings} from '../settings';
import {createCancellableTask} from './cancellableTask';
import type {HealthContext, ImportContext} from './ImportContext';
import {INITIAL_PROGRESS, type OlderImportProgress, runOlderImport} from './olderImport';
import {readRecoverySamples} from './recoverySamples';
import {type ImportCounts, type ImportResult, runRoutineImport} from './routineImport';

export interface HealthImportState {
  /** Held in memory only, and replaced at each routine import. */
  recoverySamples: RecoverySamples;
  /** Whether the routine import is running. */
  isImporting: boolean;
  /** Whether the latest routine import rejected. */
  hasImportFailed: boolean;
  /** Null unless the older import is running. */
  olderImportProgress: OlderImportProgress | null;
}

/**
 * The Health imports of one open store. A call during a running import of the same kind shares its promise. An
 * import resolves with null when `healthImportEnabled` is false or when it was cancelled.
 */
export interface HealthImporter {
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Returns the same object until subscribers are notified. */
  getState: () => HealthImportState;

  /** Shows the permission prompt, enables the import and runs it. Nothing else shows the prompt. */
  connectHealth: () => Promise<ImportResult | null>;
  /** Keeps the imported activities. */
  disconnectHealth: () => Promise<void>;
  /** The routine import: the workouts since `lastImportAt`, and the recovery samples. */
  importWorkouts: () => Promise<ImportResult | null>;
  importOlderWorkouts: () => Promise<ImportCounts | null>;
  cancelOlderImport: () => void;
  /** Cancels both imports and clears the recovery samples. Call it just before `replaceAllTables`. */
  resetImports: () => void;
}

export function createHealthImporter(context: HealthContext): HealthImporter {
  const listeners = new Set<() => void>();
  let state: HealthImportState = {
    recoverySamples: EMPTY_RECOVERY_SAMPLES,
    isImporting: false,
    hasImportFailed: false,
    olderImportProgress: null,
  };
  // One import runs at a time. A routine import waits for one range of the older import, not for all of them.
  let enqueueImport = createTaskQueue();

  function updateState(values: Partial<HealthImportState>): void {
    state = {...state, ...values};
    for (const listener of [...listeners]) listener();
  }

  function createImportContext(isTaskCancelled: () => boolean): ImportContext {
    return {
      ...context,
      isCancelled: () => isTaskCancelled() || !context.store.getSettings().healthImportEnabled,
    };
  }

  async function importRecentRecords(importContext: ImportContext): Promise<ImportResult | null> {
    if (importContext.isCancelled()) return null;
    const pendingSamples = readRecoverySamples(context);
    try {
      const result = await runRoutineImport(importContext, pendingSamples);
      const recoverySamples = await pendingSamples;
      if (!importContext.isCancelled()) updateState({recoverySamples, hasImportFailed: false});
      return result;
    } catch (error) {
      if (!importContext.isCancelled()) updateState({hasImportFailed: true});
      throw error;
    }
  }

  const routineImport = createCancellableTask(
    isCancelled => enqueueImport(() => importRecentRecords(createImportContext(isCancelled))),
    isImporting => updateState({isImporting}),
  );

  const olderImport = createCancellableTask(
    isCancelled =>
      runOlderImport(createImportContext(isCancelled), enqueueImport, olderImportProgress => {
        if (!isCancelled()) updateState({olderImportProgress});
      }),
    isRunning => updateState({olderImportProgress: isRunning ? INITIAL_PROGRESS : null}),
  );

  function startIfEnabled<Result>(startImport: () => Promise<Result>): Promise<Result | null> {
    return context.store.getSettings().healthImportEnabled ? startImport() : Promise.resolve(null);
  }

  function resetImports(): void {
    routineImport.cancel();
    olderImport.cancel();
    // A cancelled query can be pending until its timeout, and must not delay the next import.
    enqueueImport = createTaskQueue();
    updateState({recoverySamples: EMPTY_RECOVERY_SAMPLES, hasImportFailed: false});
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getState: () => state,

    async connectHealth() {
      await context.healthSource.requestReadAccess();
      await updateSettings(context, {healthImportEnabled: true});
      // A running import may have queried before the user answered the prompt.
      resetImports();
      return routineImport.start();
    },
    async disconnectHealth() {
      await updateSettings(context, {healthImportEnabled: false, healthConnected: false});
      resetImports();
    },
    importWorkouts: () => startIfEnabled(routineImport.start),
    importOlderWorkouts: () => startIfEnabled(olderImport.start),
    cancelOlderImport: olderImport.cancel,
    resetImports,
  };
}
