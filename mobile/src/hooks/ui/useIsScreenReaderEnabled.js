import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

export function useIsScreenReaderEnabled() {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const applyState = (state) => setIsEnabled(state.isEnabled);
    screenReader.getState().then(applyState);
    return screenReader.subscribe(applyState);
  }, [screenReader]);

  return isEnabled;
}
