import { useRef } from 'react';
import { CuedScrollView } from '../../components';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useIdleTimer } from '../../hooks/settings/useIdleTimer';
import { useIsScreenReaderEnabled } from '../../hooks/ui/useIsScreenReaderEnabled';
import { getAutoReturnTimeoutMs } from '../../utils/settings/autoReturn';

/** A CuedScrollView that returns to its top, and so to the clock, after the auto-return delay. */
export default function SeniorScrollView(scrollProps) {
  const scrollViewRef = useRef(null);
  const { autoReturnSec } = useDeviceSettings().settings;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useIdleTimer({
    timeoutMs: getAutoReturnTimeoutMs({ autoReturnSec, isSenior: true, isScreenReaderEnabled }),
    onIdle: () => scrollViewRef.current.scrollToOffset(0),
    onInteraction: () => {},
  });
  return <CuedScrollView ref={scrollViewRef} {...scrollProps} />;
}
