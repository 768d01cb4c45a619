import {useEffect, useState} from 'react';

type AsyncState<Value> =
  {status: 'pending'} | {status: 'resolved'; value: Value} | {status: 'rejected'; error: unknown};

export type AsyncResult<Value> = AsyncState<Value> & {retryLoad: () => void};

/** Calls `loadValue`, which must be memoized, on mount, when it changes and on `retryLoad`. */
export function useAsyncResult<Value>(loadValue: () => Promise<Value>): AsyncResult<Value> {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{loadValue: unknown; attempt: number; state: AsyncState<Value>}>();

  useEffect(() => {
    let isCurrent = true;
    function settleLoad(state: AsyncState<Value>): void {
      if (isCurrent) setSettled({loadValue, attempt, state});
    }
    loadValue().then(
      value => settleLoad({status: 'resolved', value}),
      (error: unknown) => settleLoad({status: 'rejected', error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attempt]);

  const isSettled = settled?.loadValue === loadValue && settled.attempt === attempt;
  return {...(isSettled ? settled.state : {status: 'pending'}), retryLoad: () => setAttempt(attempt + 1)};
}
