import {useCallback} from 'react';
import {useAppContext} from './useAppContext';
import {useSetToast} from './useSetToast';

const FAILURE_MESSAGE = 'Couldn’t import from Health. We’ll try again next time.';

/** The returned callback starts an import that shows a toast only on failure, and never in place of Undo. */
export function useStartQuietImport(): () => void {
  const {healthImporter} = useAppContext();
  const setToast = useSetToast();

  return useCallback(() => {
    healthImporter
      .importWorkouts()
      .catch(() => setToast(current => (current?.onUndo ? current : {message: FAILURE_MESSAGE})));
  }, [healthImporter, setToast]);
}
