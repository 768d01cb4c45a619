import {useMemo} from 'react';
import {undoCommit} from '../actions/undo';
import {SAVE_ERROR} from '../format/errorText';
import type {HapticFeedback} from '../services/Haptics';
import type {Commit} from '../store/AppStore';
import {useAppContext} from './useAppContext';
import {useSetToast} from './useSetToast';

interface WriteFeedback {
  /** Shows a toast if `write` fails. Resolves with whether it succeeded. */
  reportWrite: (write: Promise<unknown>) => Promise<boolean>;
  /** Gives haptic feedback and shows `message` with Undo. */
  reportCommit: (commit: Commit, message: string, feedback?: HapticFeedback) => void;
  /** Like `reportWrite`, but skips the write on the second tap of a double tap. */
  runGuardedWrite: (startWrite: () => Promise<unknown>) => Promise<boolean>;
  /** `runGuardedWrite`, followed by `reportCommit` on success. */
  runUndoableWrite: (startWrite: () => Promise<Commit>, message: string) => Promise<boolean>;
}

/** Toasts for writes outside a sheet. A sheet covers the toast, so FormSheet reports its own failures. */
export function useWriteFeedback(): WriteFeedback {
  const context = useAppContext();
  const setToast = useSetToast();

  return useMemo(() => {
    async function reportWrite(write: Promise<unknown>): Promise<boolean> {
      // An earlier Undo would overwrite this write.
      setToast(null);
      try {
        await write;
        return true;
      } catch (error) {
        console.warn('Write failed', error);
        setToast({message: SAVE_ERROR});
        return false;
      }
    }

    function showUndoToast(commit: Commit, message: string): void {
      function handleUndo(): void {
        undoCommit(context, commit).then(
          () => setToast({message: 'Undone'}),
          (error: unknown) => {
            console.warn('undoCommit failed', error);
            showUndoToast(commit, SAVE_ERROR);
          },
        );
      }
      setToast({message, onUndo: handleUndo});
    }

    function reportCommit(commit: Commit, message: string, feedback: HapticFeedback = 'save'): void {
      context.haptics.playFeedback(feedback);
      showUndoToast(commit, message);
    }

    function runGuardedWrite(startWrite: () => Promise<unknown>): Promise<boolean> {
      return context.guardDoubleTap(() => reportWrite(startWrite()));
    }

    return {
      reportWrite,
      reportCommit,
      runGuardedWrite,
      runUndoableWrite: (startWrite, message) =>
        runGuardedWrite(async () => reportCommit(await startWrite(), message)),
    };
  }, [context, setToast]);
}
