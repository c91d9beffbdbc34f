import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayActions } from '../../context/OverlayContext';
import { PaletteContext, usePalette } from '../../context/PaletteContext';
import RecoveryBoundary from '../states/RecoveryBoundary';

/**
 * Renders children in OverlayOutlet with the caller's palette and navigation contexts.
 * Other contexts provided inside a screen do not reach children. A render error in children is
 * rethrown here, so that only the screen or prompt that opened the overlay has to recover.
 */
export default function OverlayPortal({ onBack, children }) {
  const id = useId();
  const { upsertOverlay, removeOverlay } = useOverlayActions();
  const palette = usePalette();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [renderError, setRenderError] = useState(null);
  if (renderError) throw renderError;
  const content = <RecoveryBoundary onError={setRenderError}>{children}</RecoveryBoundary>;

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, removeOverlay]);

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PaletteContext value={palette}>{content}</PaletteContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    upsertOverlay({ id, onBack, element });
  });

  return null;
}
