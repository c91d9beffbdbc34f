import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEmitter } from '../../utils/createEmitter';

function createInteractionEmitter() {
  const { subscribe, notifyListeners } = createEmitter();
  return { reportInteraction: notifyListeners, subscribeToInteractions: subscribe };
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
