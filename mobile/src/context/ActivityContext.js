import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { createEmitter } from '../utils/createEmitter';

/**
 * `story` is an open player. `playback` is running speech, a recording, a video or autoplay; it has
 * no priority of its own, and auto-return waits for it.
 * @typedef {'call'|'reminder'|'story'|'prompt'|'playback'} ActivityName
 */

const PRIORITY_ORDER = ['call', 'reminder', 'story', 'prompt'];

const ActivityContext = createContext(null);

function createActivityRegistry() {
  const counts = new Map();
  const { subscribe, notifyListeners } = createEmitter();

  function changeCount(name, delta) {
    counts.set(name, (counts.get(name) ?? 0) + delta);
    notifyListeners();
  }

  return {
    hasActivity: (name) => counts.get(name) > 0,
    registerActivity(name) {
      changeCount(name, 1);
      return () => changeCount(name, -1);
    },
    subscribe,
  };
}

/** Tracks which activities occupy the screen and the speaker. */
export function ActivityProvider({ children }) {
  const [registry] = useState(createActivityRegistry);
  return <ActivityContext value={registry}>{children}</ActivityContext>;
}

/**
 * Registers an activity while the caller is mounted and isActive.
 * @param {ActivityName} name
 */
export function useActivity(name, isActive = true) {
  const { registerActivity } = useContext(ActivityContext);
  useLayoutEffect(
    () => (isActive ? registerActivity(name) : undefined),
    [registerActivity, name, isActive],
  );
}

/**
 * Returns whether any of names is registered, and re-renders only when that changes.
 * @param {...ActivityName} names
 */
export function useHasActivity(...names) {
  const { subscribe, hasActivity } = useContext(ActivityContext);
  return useSyncExternalStore(subscribe, () => names.some(hasActivity));
}

/** Returns whether an activity that precedes name in PRIORITY_ORDER is registered. */
export function useIsPreempted(name) {
  return useHasActivity(...PRIORITY_ORDER.slice(0, PRIORITY_ORDER.indexOf(name)));
}
