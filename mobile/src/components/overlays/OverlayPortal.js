import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayActions } from '../../context/OverlayContext';
import { PaletteContext, usePalette } from '../../context/PaletteContext';

/**
 * Renders children in OverlayOutlet with the caller's palette and navigation contexts.
 * Other contexts provided inside a screen do not reach children.
 */
export default function OverlayPortal({ priority, onBack, children }) {
  const id = useId();
  const { upsertOverlay, removeOverlay } = useOverlayActions();
  const palette = usePalette();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, removeOverlay]);

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PaletteContext value={palette}>{children}</PaletteContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    upsertOverlay({ id, priority, onBack, element });
  });

  return null;
}
