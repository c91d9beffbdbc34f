import { useEffect } from 'react';
import { useCurrentRoute } from '../../../context/AppNavigationContext';
import { usePin } from '../../../context/settings/PinContext';

const PIN_CHECK_ROUTE_NAMES = ['PinCheck', 'PinReset'];

/**
 * Resolves checkPin() once its screen is no longer the current route. Any sooner, the change of
 * route would dismiss a confirmation that the caller opens next.
 */
export default function PinCheckHost() {
  const { finishPinCheck } = usePin();
  const isChecking = PIN_CHECK_ROUTE_NAMES.includes(useCurrentRoute().name);

  useEffect(() => {
    if (!isChecking) finishPinCheck();
  }, [isChecking, finishPinCheck]);

  return null;
}
