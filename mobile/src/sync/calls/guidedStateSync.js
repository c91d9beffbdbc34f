import { relayCallEvent } from '../../api/calls';
import { INITIAL_VIEWPORT, isSameViewport } from '../../utils/player/viewport';

export const GUIDED_STATE_INTERVAL_MS = 80;

/** Sends the host's latest guided state at most every GUIDED_STATE_INTERVAL_MS, and receives it. */
export function createGuidedStateSync({ socket, store }) {
  let latestState = null;
  let throttleTimeoutId = null;
  let hasUnsentState = false;

  function sendLatestState() {
    clearTimeout(throttleTimeoutId);
    hasUnsentState = false;
    relayCallEvent(socket, 'guided:state', { ...latestState, callId: store.getCallId() });
    throttleTimeoutId = setTimeout(() => {
      throttleTimeoutId = null;
      if (hasUnsentState) sendLatestState();
    }, GUIDED_STATE_INTERVAL_MS);
  }

  const getState = () => latestState ?? store.getState().guidedState;

  function advanceState(changes) {
    const previousState = getState();
    const sequenceNumber = previousState.sequenceNumber + 1;
    latestState = { ...previousState, ...changes, sequenceNumber };
    hasUnsentState = true;
  }

  return {
    showSlide(slideIndex) {
      advanceState({ slideIndex, ...INITIAL_VIEWPORT });
      sendLatestState();
      store.updateState({ guidedState: latestState });
    },

    /**
     * It bypasses the store, so that a gesture does not re-render the host on every frame. The UI
     * thread can report the viewport of slideIndex after the host has left that slide.
     */
    shareViewport(slideIndex, viewport) {
      if (store.getState().phase !== 'active' || slideIndex !== getState().slideIndex) return;
      if (isSameViewport(viewport, getState())) return;
      advanceState(viewport);
      if (throttleTimeoutId === null) sendLatestState();
    },

    /** Applies a newer state, or resends the host's when the server's state is older. */
    reconcileState(serverState) {
      const serverNumber = serverState?.sequenceNumber ?? 0;
      if (latestState) {
        if (serverNumber < latestState.sequenceNumber) sendLatestState();
      } else if (serverNumber > store.getState().guidedState.sequenceNumber) {
        store.updateState({ guidedState: serverState });
      }
    },

    reset() {
      clearTimeout(throttleTimeoutId);
      throttleTimeoutId = null;
      latestState = null;
    },
  };
}
