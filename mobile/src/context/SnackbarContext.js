import { createContext, useContext, useEffect, useState } from 'react';
import Snackbar from '../components/feedback/Snackbar';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 12_000;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeoutMs = snackbar.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeoutId = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />}
    </SnackbarContext>
  );
}

/**
 * @returns {(snackbar: {message: string, tone?: 'success'|'info'|'danger',
 *   action?: {label: string, onPress: () => void}}) => void}
 */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
