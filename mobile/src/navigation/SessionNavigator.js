import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AppNavigationContext, CurrentRouteContext } from '../context/AppNavigationContext';
import { usePalette } from '../context/PaletteContext';
import { useSession } from '../context/SessionContext';
import { findRoute, HOME_ROUTE_NAME } from './routes';
import SessionShell from './SessionShell';
import { useContainerNavigation } from './useContainerNavigation';
import { useLinkRouting } from './useLinks';

const DOCUMENT_TITLE_OPTIONS = { enabled: false };

function buildNavigationTheme(palette) {
  const colors = { ...DefaultTheme.colors, background: palette.screenBackground };
  return { ...DefaultTheme, dark: palette.isDark, colors };
}

/** A screen that opens above an editor inherits its exception, so that the edits are kept. */
function findAutoReturn(container) {
  const { routes } = container.getRootState();
  return routes.map(({ name }) => findRoute(name)?.autoReturn).findLast(Boolean);
}

/** The navigation container of one session status and user. */
export default function SessionNavigator({ pendingLink, onReady }) {
  const palette = usePalette();
  const { isSenior } = useSession();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [{ name, params, autoReturn }, setFocusedRoute] = useState({ name: HOME_ROUTE_NAME });

  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  const appNavigation = useContainerNavigation(navigationRef, { hasTabs: !isSenior });
  const currentRoute = useMemo(() => ({ name, params, autoReturn }), [name, params, autoReturn]);
  useLinkRouting({ pendingLink, isReady, openRoute: appNavigation.openRoute });

  function updateFocusedRoute() {
    setFocusedRoute({
      ...navigationRef.getCurrentRoute(),
      autoReturn: findAutoReturn(navigationRef),
    });
  }

  function handleReady() {
    updateFocusedRoute();
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
      onReady={handleReady}
      onStateChange={updateFocusedRoute}
    >
      <AppNavigationContext value={appNavigation}>
        <CurrentRouteContext value={currentRoute}>
          <SessionShell isReady={isReady} />
        </CurrentRouteContext>
      </AppNavigationContext>
    </NavigationContainer>
  );
}
