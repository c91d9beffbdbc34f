import { createEmitter } from '../../utils/createEmitter';
import { INITIAL_VIEWPORT } from '../../utils/player/viewport';

/**
 * @typedef {object} CallUiState
 * @property {'idle'|'incoming'|'starting'|'outgoing'|'active'|'ended'} phase `starting` lasts from
 *   a press of Call or Answer until the server has acknowledged it.
 * @property {import('../../api/calls').Call|null} call
 * @property {object|null} media The media session's MediaState.
 * @property {number|null} connectedAtMs When media first connected.
 * @property {object} guidedState
 * @property {string|null} outcome In the `ended` phase, the call's endReason or an error code.
 */

/** @type {CallUiState} */
export const IDLE_STATE = {
  phase: 'idle',
  call: null,
  media: null,
  connectedAtMs: null,
  guidedState: { sequenceNumber: 0, slideIndex: 0, ...INITIAL_VIEWPORT },
  outcome: null,
};

/** Holds the CallUiState outside Redux, because media streams are not serializable. */
export function createCallStore() {
  const { subscribe, notifyListeners } = createEmitter();
  let state = IDLE_STATE;

  return {
    getState: () => state,

    /** Returns the id of the call in progress, or null. */
    getCallId: () => (state.phase === 'ended' ? null : (state.call?.id ?? null)),

    updateState(changes) {
      state = { ...state, ...changes };
      notifyListeners();
    },

    subscribe,
  };
}
