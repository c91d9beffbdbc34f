import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { createDataRuntime } from '../sync/dataRuntime';
import { useServices } from './ServicesContext';
import { DataRuntimeContext } from './SessionContext';

/** Runs the data layer. Renders children once local state is restored, and awaits no request. */
export function DataProvider({ children }) {
  const services = useServices();
  const [runtime] = useState(() => createDataRuntime(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    runtime.start().then(() => setIsRestored(true));
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  if (!isRestored) return null;
  return (
    <DataRuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </DataRuntimeContext>
  );
}
