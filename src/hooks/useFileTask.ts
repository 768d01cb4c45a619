import {useState} from 'react';
import type {OnProgress} from '../store/OnProgress';

export interface FileTask {
  progressLabel: string;
  /** Shown when `run` rejects. */
  failureMessage: string;
  /** Resolves with a message when the task ran into a problem with a known cause. */
  run: (onProgress: OnProgress) => Promise<string | undefined>;
}

export type FileTaskState = {progressLabel: string; fraction: number} | {errorMessage: string} | null;

/** Runs a backup, restore or export, and holds its progress or error. */
export function useFileTask(): {taskState: FileTaskState; runTask: (task: FileTask) => Promise<void>} {
  const [taskState, setTaskState] = useState<FileTaskState>(null);

  async function runTask({progressLabel, failureMessage, run}: FileTask): Promise<void> {
    setTaskState(null);
    // Progress ends at 1 and not when `run` settles, because a share sheet's promise can stay pending.
    const handleProgress: OnProgress = fraction =>
      setTaskState(fraction < 1 ? {progressLabel, fraction} : null);
    const errorMessage = await run(handleProgress).catch((error: unknown) => {
      console.warn('File task failed', error);
      return failureMessage;
    });
    if (errorMessage !== undefined) setTaskState({errorMessage});
  }

  return {taskState, runTask};
}
