interface CancellableTask<Result> {
  /** Starts a run, or returns the promise of the current one. */
  start: () => Promise<Result | null>;
  /** Detaches the current run, which then resolves with null, even if it fails. */
  cancel: () => void;
}

/** `onRunningChange` is called when a run starts, and when it ends or is cancelled. */
export function createCancellableTask<Result>(
  runTask: (isCancelled: () => boolean) => Promise<Result>,
  onRunningChange: (isRunning: boolean) => void,
): CancellableTask<Result> {
  let currentRun: Promise<Result | null> | undefined;
  let currentRunId = 0;

  function endRun(): void {
    currentRun = undefined;
    currentRunId += 1;
    onRunningChange(false);
  }

  async function executeRun(runId: number): Promise<Result | null> {
    const isCancelled = (): boolean => runId !== currentRunId;
    try {
      const result = await runTask(isCancelled);
      return isCancelled() ? null : result;
    } catch (error) {
      if (isCancelled()) return null;
      throw error;
    } finally {
      if (!isCancelled()) endRun();
    }
  }

  return {
    start() {
      if (currentRun) return currentRun;
      const run = executeRun(currentRunId);
      currentRun = run;
      onRunningChange(true);
      return run;
    },
    cancel: endRun,
  };
}
