import {useEffect} from 'react';
import {useAppContext} from './useAppContext';
import {useStartQuietImport} from './useStartQuietImport';

/** Imports from Health after the first render and on each foreground. */
export function useAutomaticImport(): void {
  const {healthImporter, operatingSystem} = useAppContext();
  const startImport = useStartQuietImport();

  useEffect(() => {
    startImport();
    const unsubscribeFromForeground = operatingSystem.subscribeToForeground(startImport);
    return () => {
      unsubscribeFromForeground();
      healthImporter.resetImports();
    };
  }, [healthImporter, operatingSystem, startImport]);
}
