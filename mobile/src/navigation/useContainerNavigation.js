import { CommonActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { createEmitter } from '../utils/createEmitter';
import { findRoute, HOME_ROUTE_NAME, TABS_ROUTE_NAME } from './routes';

function createAppNavigation(container, { hasTabs }) {
  const returnHomeEmitter = createEmitter();

  function buildNavigateAction(name, params) {
    if (!findRoute(name)?.tab) return CommonActions.navigate(name, params);
    return hasTabs
      ? CommonActions.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params, { pop: true });
  }

  return {
    openRoute(name, params) {
      container.dispatch(buildNavigateAction(name, params));
    },

    returnHome() {
      Keyboard.dismiss();
      returnHomeEmitter.notifyListeners();
      container.dispatch({ ...buildNavigateAction(HOME_ROUTE_NAME), skipsDiscardGuard: true });
    },

    subscribeToReturnHome: returnHomeEmitter.subscribe,
  };
}

/** Returns the value of AppNavigationContext for the ref of a NavigationContainer. */
export function useContainerNavigation(container, { hasTabs }) {
  return useMemo(() => createAppNavigation(container, { hasTabs }), [container, hasTabs]);
}
