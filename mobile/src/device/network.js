import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo polls a Google address on iOS. The app contacts only its own server.
  configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isConnected)` with the current state and on each change. */
    subscribe: (listener) =>
      // isConnected is null while the state is unknown, which must not hold back requests.
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
