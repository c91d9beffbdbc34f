import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import ConfirmationSheet from '../components/overlays/ConfirmationSheet';

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [],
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
