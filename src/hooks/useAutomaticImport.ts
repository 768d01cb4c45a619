import {useEffect} from 'react';
import {useAppContext} from './useAppContext';
import {useImportFeedback} from './useImportFeedback';

/** Imports from Health after the first render and on each foreground. */
export function useAutomaticImport(): void {
  const {healthImporter, operatingSystem} = useAppContext();
  const {startAutomaticImport} = useImportFeedback();

  useEffect(() => {
    startAutomaticImport();
    const unsubscribeFromForeground = operatingSystem.subscribeToForeground(startAutomaticImport);
    return () => {
      unsubscribeFromForeground();
      healthImporter.resetImports();
    };
  }, [healthImporter, operatingSystem, startAutomaticImport]);
}
