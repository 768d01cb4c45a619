import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'flexible-fitness-'));
  registerCleanup(() => rmSync(directory, {recursive: true}));
  return directory;
}
