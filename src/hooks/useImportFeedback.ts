import {useMemo} from 'react';
import type {ImportCounts} from '../actions/health/routineImport';
import {SAVE_ERROR} from '../format/errorText';
import {formatImportCounts, HEALTH_NOT_CONNECTED} from '../format/healthText';
import {HealthSourceError} from '../services/HealthSource';
import {useAppContext} from './useAppContext';
import {useSetToast} from './useSetToast';

type PendingImport = Promise<(ImportCounts & {healthConnected?: boolean}) | null>;

interface ImportFeedback {
  /** Shows the result of an import that the user started. */
  reportImport: (pendingImport: PendingImport) => void;
  /** Starts the routine import, and shows a toast only if it fails. */
  startAutomaticImport: () => void;
}

export function useImportFeedback(): ImportFeedback {
  const {healthImporter} = useAppContext();
  const setToast = useSetToast();

  return useMemo(() => {
    // The user can edit while an import runs, and must keep that edit's Undo.
    function showMessage(message: string): void {
      setToast(current => (current?.onUndo ? current : {message}));
    }

    function showResult(result: Awaited<PendingImport>): void {
      if (!result) return;
      const {addedCount, skippedCount, healthConnected = true} = result;
      showMessage(healthConnected ? formatImportCounts(addedCount, skippedCount) : HEALTH_NOT_CONNECTED);
    }

    function showFailure(error: unknown): void {
      console.warn('Health import failed', error);
      showMessage(error instanceof HealthSourceError ? 'Couldn’t import from Health just now' : SAVE_ERROR);
    }

    return {
      reportImport(pendingImport) {
        setToast(null);
        pendingImport.then(showResult, showFailure);
      },
      startAutomaticImport() {
        healthImporter.importWorkouts().catch(showFailure);
      },
    };
  }, [healthImporter, setToast]);
}
