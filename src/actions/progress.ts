import type {OnProgress} from '../store/OnProgress';

const BATCH_SIZE = 1000;

/** Maps one step's progress to the range from `start` to `end` of the whole action. */
export function scaleProgress(onProgress: OnProgress, start: number, end: number): OnProgress {
  return fraction => onProgress(start * (1 - fraction) + end * fraction);
}

/** A resolved promise is not enough: rendering and touch events run only between macrotasks. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Like `Array.map`, but reports progress and lets the UI run between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (results.length % BATCH_SIZE === 0) {
      onProgress(results.length / items.length);
      await yieldToEventLoop();
    }
  }
  onProgress(1);
  return results;
}
