import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { createCallController } from '../sync/calls/callController';
import { useServices } from './ServicesContext';
import { useDataRuntime, useSession } from './SessionContext';

const CallContext = createContext(null);

export function CallProvider({ children }) {
  const services = useServices();
  const { socket } = useDataRuntime();
  const userId = useSession().user.id;
  const controller = useMemo(
    () => createCallController({ socket, services, userId }),
    [socket, services, userId],
  );

  useEffect(() => {
    const abortController = new AbortController();
    controller.listenForCalls(abortController.signal);
    return () => abortController.abort();
  }, [controller]);

  return <CallContext value={controller}>{children}</CallContext>;
}

/** @returns {ReturnType<typeof createCallController>} */
export function useCallController() {
  return useContext(CallContext);
}

/** @returns {import('../sync/calls/callStore').CallUiState} */
export function useCallState() {
  const { subscribe, getState } = useCallController();
  return useSyncExternalStore(subscribe, getState);
}
