export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Resolves with false, without calling `runTask`, when the tap is the second of a double tap. */
export type DoubleTapGuard = (runTask: () => Promise<boolean>) => Promise<boolean>;

/**
 * The whole app shares one guard, because a write can put another button under the finger: Pause becomes
 * Resume, and logging reorders the cards. `runTask` resolves with whether it changed anything.
 */
export function createDoubleTapGuard(): DoubleTapGuard {
  let isLocked = false;

  function releaseLock(): void {
    isLocked = false;
  }

  return async runTask => {
    if (isLocked) return false;
    isLocked = true;
    const hasChanged = await runTask();
    if (hasChanged) setTimeout(releaseLock, DOUBLE_TAP_INTERVAL_MS);
    else releaseLock();
    return hasChanged;
  };
}
