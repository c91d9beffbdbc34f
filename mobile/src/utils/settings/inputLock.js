// Keeps the second tap of a double tap from acting on whatever replaced the first tap's target.
import { createEmitter } from '../createEmitter';

export const LOCK_RADIUS = 44;
const LOCK_DURATION_MS = 600;
// A control that is replaced this soon after its press is taken to be replaced by that press.
const MAX_REPLACEMENT_DELAY_MS = 2000;

/**
 * @typedef {{x: number, y: number}} Point In window coordinates.
 * @typedef {{durationMs: number, coversWindow: boolean, point: Point|null, controlKey?: string}} Lock
 *   controlKey names the control whose press started it.
 */

/** Returns null for a press from a screen reader or a keyboard. */
function getTouchPoint(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX ? { x: pageX, y: pageY } : null;
}

function coversPoint({ coversWindow, point }, { x, y }) {
  if (coversWindow) return true;
  return point !== null && Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) <= LOCK_RADIUS;
}

/** Holds the current Lock. Its subscriber calls releaseLock() after the lock's durationMs. */
export function createInputLock() {
  const { subscribe, notifyListeners } = createEmitter();
  let lock = null;
  let lastPress = null;
  let shouldPressLockWindow = false;

  function setLock(newLock) {
    lock = newLock;
    notifyListeners();
  }

  /** A lock that replaces another is never shorter, and keeps the window covered. */
  function startLock({ point = null, controlKey, coversWindow, durationMs = LOCK_DURATION_MS }) {
    setLock({
      point,
      controlKey,
      coversWindow: coversWindow || Boolean(lock?.coversWindow),
      durationMs: Math.max(durationMs, lock?.durationMs ?? 0),
    });
  }

  function isLocked(point, controlKey) {
    if (!lock) return false;
    return point ? coversPoint(lock, point) : controlKey === lock.controlKey;
  }

  return {
    subscribe,
    getLock: () => lock,
    releaseLock: () => setLock(null),
    lockWindow: (durationMs) => startLock({ coversWindow: true, durationMs }),

    /** With true, a press locks the whole window instead of the area around its touch. */
    setPressLocksWindow(isEnabled) {
      shouldPressLockWindow = isEnabled;
    },

    /** Returns whether the press may act. Unless isRepeatable, an accepted press starts a lock. */
    acceptPress(event, { controlKey, isRepeatable = false }) {
      const point = getTouchPoint(event);
      if (isLocked(point, controlKey)) return false;
      lastPress = { point, controlKey, timeMs: Date.now() };
      if (!isRepeatable) startLock({ point, controlKey, coversWindow: shouldPressLockWindow });
      return true;
    },

    /** Locks again when the control that was pressed last disappears, is relabelled or finishes. */
    reportReplacement(controlKey, { wasBusy }) {
      if (controlKey !== lastPress?.controlKey) return;
      if (!wasBusy && Date.now() - lastPress.timeMs > MAX_REPLACEMENT_DELAY_MS) return;
      startLock({ point: lastPress.point, coversWindow: shouldPressLockWindow });
    },
  };
}
