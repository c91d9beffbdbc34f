import { createContext, useContext } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * @returns {(options: {title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, icon?: string, isDestructive?: boolean}) => Promise<boolean>}
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
