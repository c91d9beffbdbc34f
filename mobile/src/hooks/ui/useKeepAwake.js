import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Keeps the screen on while the caller is mounted and isEnabled. Each caller needs its own tag. */
export function useKeepAwake(tag, isEnabled = true) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activateKeepAwake(tag);
    return () => {
      keepAwake.deactivateKeepAwake(tag);
    };
  }, [keepAwake, tag, isEnabled]);
}
