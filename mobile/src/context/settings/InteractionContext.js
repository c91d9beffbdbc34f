import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEmitter } from '../../utils/createEmitter';

function createInteractionEmitter() {
  const interactions = createEmitter();
  const touches = createEmitter();
  return {
    reportInteraction() {
      touches.notifyListeners();
      interactions.notifyListeners();
    },
    // Not a touch, because it can come from a television and must not tell the family "Active".
    reportSpokenAnswer: interactions.notifyListeners,
    subscribeToInteractions: interactions.subscribe,
    subscribeToTouches: touches.subscribe,
  };
}

// The default value serves the signed-out screens, where nothing subscribes.
const InteractionContext = createContext(createInteractionEmitter());

/** Reports every touch on children as an interaction, without claiming it. */
export function InteractionProvider({ children }) {
  const [emitter] = useState(createInteractionEmitter);

  function observeTouch() {
    emitter.reportInteraction();
    return false;
  }

  return (
    <InteractionContext value={emitter}>
      <View
        onStartShouldSetResponderCapture={observeTouch}
        onMoveShouldSetResponderCapture={observeTouch}
        style={styles.container}
      >
        {children}
      </View>
    </InteractionContext>
  );
}

/** Controls call reportInteraction(), because typing and a screen reader produce no touch. */
export function useInteractions() {
  return useContext(InteractionContext);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
