import { createContext, useContext } from 'react';

export const AppNavigationContext = createContext(null);
export const CurrentRouteContext = createContext(null);

/**
 * Navigation that works in screens, background components and providers alike.
 *
 * @returns {{
 *   openRoute: (name: string, params?: object) => void,
 *   returnHome: () => void,
 *   subscribeToReturnHome: (listener: () => void) => () => void,
 * }} openRoute also reaches tab routes. returnHome closes every sheet and skips discard guards.
 */
export function useAppNavigation() {
  return useContext(AppNavigationContext);
}

/** @returns {{name: string, params?: object, autoReturn?: 'editor'|'never'}} */
export function useCurrentRoute() {
  return useContext(CurrentRouteContext);
}
