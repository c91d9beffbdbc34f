import { useEffect, useEffectEvent } from 'react';
import { useDataRuntime } from '../../context/SessionContext';

/** Returns the app's one socket. The instance never changes; it is connected while signed in. */
export function useSocket() {
  return useDataRuntime().socket;
}

/** Calls the latest listener for each eventName event, including `connect` and `disconnect`. */
export function useSocketEvent(eventName, listener) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = (...eventArguments) => handleEvent(...eventArguments);
    socket.on(eventName, forwardEvent);
    return () => {
      socket.off(eventName, forwardEvent);
    };
  }, [socket, eventName]);
}
