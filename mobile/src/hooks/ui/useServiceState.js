import { useEffect, useState } from 'react';

/** Follows a service that has getState() and subscribe(). Returns null until the first read. */
export function useServiceState(service) {
  const [state, setState] = useState(null);

  useEffect(() => {
    service.getState().then(setState);
    return service.subscribe(setState);
  }, [service]);

  return state;
}
