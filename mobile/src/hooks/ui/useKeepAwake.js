import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logWarning } from '../../utils/logWarning';

// Android rejects both calls once the activity has been destroyed.
function logFailure(error) {
  logWarning('Changing the keep-awake state failed', error);
}

/** Keeps the screen on while the caller is mounted and isEnabled. Each caller needs its own tag. */
export function useKeepAwake(tag, isEnabled = true) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activateKeepAwake(tag).catch(logFailure);
    return () => {
      keepAwake.deactivateKeepAwake(tag).catch(logFailure);
    };
  }, [keepAwake, tag, isEnabled]);
}
