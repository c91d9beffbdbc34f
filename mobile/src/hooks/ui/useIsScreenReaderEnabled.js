import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Returns null until the state is known. */
export function useIsScreenReaderEnabled() {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(null);

  useEffect(() => {
    const applyState = (state) => setIsEnabled(state.isEnabled);
    screenReader.getState().then(applyState);
    return screenReader.subscribe(applyState);
  }, [screenReader]);

  return isEnabled;
}
