import { useState } from 'react';
import { FullScreenOverlay } from '../../components';
import { useCurrentRoute } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useIsQuietHours } from '../../hooks/care/useIsQuietHours';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useIdleTimer } from '../../hooks/settings/useIdleTimer';
import NightClock from './NightClock';

/** Covers an idle Home during quiet hours. Calls and reminders use higher overlay layers. */
export default function NightClockHost() {
  const { translate } = useLocale();
  const { name } = useCurrentRoute();
  const { autoReturnSec } = useDeviceSettings().settings;
  const isQuietHours = useIsQuietHours();
  const [isInUse, setIsInUse] = useState(false);
  const isVisible = isQuietHours && name === 'Home' && !isInUse;

  useIdleTimer({
    timeoutMs: autoReturnSec * 1000,
    onIdle: () => setIsInUse(false),
    // The clock closes when the finger lifts, so that the waking touch cannot press a tile on Home.
    onInteraction: () => !isVisible && setIsInUse(true),
  });

  if (!isVisible) return null;
  return (
    <FullScreenOverlay layer="night" label={translate('care.night.title')}>
      <NightClock onWake={() => setIsInUse(true)} />
    </FullScreenOverlay>
  );
}
