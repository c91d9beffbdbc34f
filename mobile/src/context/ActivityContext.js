import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { createEmitter } from '../utils/createEmitter';
import { isHigherPriority, selectActivePrompt } from '../utils/prompts/selectActivePrompt';

const ActivityContext = createContext(null);

function createActivityStore() {
  const { subscribe, notifyListeners } = createEmitter();
  let state = { activities: [], activePrompt: null };

  function setActivities(activities) {
    const candidates = activities.filter(({ priority }) => priority !== 'playback');
    const hasPlayback = candidates.length < activities.length;
    const { activePrompt } = state;
    state = {
      activities,
      activePrompt: selectActivePrompt({ candidates, activePrompt, hasPlayback }),
    };
    notifyListeners();
  }

  return {
    getState: () => state,
    isPromptShown: () => state.activePrompt?.index >= 0,
    addActivity(activity) {
      setActivities([...state.activities, activity]);
      return () => setActivities(state.activities.filter((current) => current !== activity));
    },
    subscribe,
  };
}

/** Tracks the activities that need the screen or the speaker, and the activePrompt among them. */
export function ActivityProvider({ children }) {
  const [store] = useState(createActivityStore);
  return <ActivityContext value={store}>{children}</ActivityContext>;
}

/**
 * Offers a candidate to selectActivePrompt while the caller is mounted and isOffered.
 *
 * @param {string} priority One of PRIORITIES, or `playback` for running speech, audio, video,
 *   autoplay or a recording, which is no candidate but delays prompts and auto-return.
 * @param {number} [index] The position in PromptOutlet's list. A screen has none.
 */
export function useActivity(priority, isOffered = true, index = -1) {
  const { addActivity } = useContext(ActivityContext);
  useLayoutEffect(
    () => (isOffered ? addActivity({ priority, index }) : undefined),
    [addActivity, priority, isOffered, index],
  );
}

function useActivitySelector(selectValue) {
  const { subscribe, getState } = useContext(ActivityContext);
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}

/** Returns whether an activity of this priority is offered, even below a higher one. */
export function useHasActivity(priority) {
  return useActivitySelector(({ activities }) =>
    activities.some((activity) => activity.priority === priority),
  );
}

export function useIsActivePrompt(index) {
  return useActivitySelector(({ activePrompt }) => activePrompt?.index === index);
}

export function useIsPromptShown() {
  return useActivitySelector(({ activePrompt }) => activePrompt !== null);
}

const isNeverShown = () => false;

/**
 * Returns isPromptShown(), which tells whether PromptOutlet shows anything now. It causes no
 * re-render, and also works while signed out.
 */
export function usePromptCheck() {
  return useContext(ActivityContext)?.isPromptShown ?? isNeverShown;
}

/** Returns whether the active prompt has a higher priority. A null priority is never preempted. */
export function useIsPreempted(priority) {
  return useActivitySelector(
    ({ activePrompt }) =>
      priority !== null &&
      activePrompt !== null &&
      isHigherPriority(activePrompt.priority, priority),
  );
}

/** Returns the active candidate if it is a call or awaits an answer, and otherwise null. */
export function useOpenPrompt() {
  return useActivitySelector(({ activePrompt }) =>
    ['story', 'idle'].includes(activePrompt?.priority) ? null : activePrompt,
  );
}
