import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);
/** Holds registerFooter({height}), which returns a function that unregisters it. */
export const FooterRegistrationContext = createContext(null);

/**
 * @returns {(snackbar: {message: string, tone?: 'success'|'info'|'danger',
 *   action?: {label: string, onPress: () => void}}) => void}
 */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
