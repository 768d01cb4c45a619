import {useCallback, useEffect} from 'react';
import type {AppStore} from '../store/AppStore';
import {openStore} from '../store/openStore';
import {type AsyncResult, useAsyncResult} from './useAsyncResult';
import {useServices} from './useServices';

/** Opens the store on mount and closes it on unmount. */
export function useOpenStore(): AsyncResult<AppStore> {
  const {databaseFile, clock} = useServices();
  const result = useAsyncResult(
    useCallback(() => openStore(databaseFile, clock.getNow()), [databaseFile, clock]),
  );
  const store = result.status === 'resolved' ? result.value : undefined;

  useEffect(() => () => void store?.close(), [store]);

  return result;
}
