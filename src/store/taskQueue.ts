import noop from 'lodash/noop';

type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Enqueued tasks run one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs regardless.
    lastTask = result.then(noop, noop);
    return result;
  };
}
