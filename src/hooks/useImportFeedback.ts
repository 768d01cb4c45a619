import type {ImportCounts} from '../actions/health/routineImport';
import {formatImportCounts, HEALTH_NOT_CONNECTED} from '../format/healthText';
import {useSetToast} from './useSetToast';

type PendingImport = Promise<(ImportCounts & {healthConnected?: boolean}) | null>;

/** The returned callback shows the result of an import that the user started. */
export function useImportFeedback(): (pendingImport: PendingImport) => Promise<void> {
  const setToast = useSetToast();

  return async pendingImport => {
    try {
      const result = await pendingImport;
      if (!result) return;
      const {addedCount, skippedCount, healthConnected = true} = result;
      setToast({
        message: healthConnected ? formatImportCounts(addedCount, skippedCount) : HEALTH_NOT_CONNECTED,
      });
    } catch {
      setToast({message: 'Couldn’t import from Health, try again'});
    }
  };
}
