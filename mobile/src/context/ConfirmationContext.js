import { createContext, useCallback, useContext, useEffect } from 'react';
import ConfirmationSheet from '../components/overlays/ConfirmationSheet';
import { useKeyedState } from '../hooks/ui/useKeyedState';
import { useCurrentRoute } from './AppNavigationContext';

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({ children }) {
  // A prompt, a link or a notification can open another route while a request is unanswered.
  const [request, setRequest] = useKeyedState(useCurrentRoute().name, null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [setRequest],
  );

  // A request that is replaced or unmounted before it is answered resolves to false.
  useEffect(() => () => request?.resolve(false), [request]);

  function handleAnswer(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && <ConfirmationSheet {...request.options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

/**
 * @returns {(options: {title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, icon?: string, isDestructive?: boolean}) => Promise<boolean>}
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
