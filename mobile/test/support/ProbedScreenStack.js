import { createContext, useContext } from 'react';
import RecoveryBoundary from '../../src/components/states/RecoveryBoundary';
import { useAccessStatus } from '../../src/hooks/account/useAccessStatus';
import { NavigationProbe } from './controls';

const ScreenStack = jest.requireActual('../../src/navigation/ScreenStack').default;

export const ExtraElementContext = createContext(null);

/** The real navigator, with the probe and renderApp's element beside it while signed in. */
export default function ProbedScreenStack() {
  const element = useContext(ExtraElementContext);
  const isSignedIn = useAccessStatus() === 'signedIn';
  return (
    <>
      <ScreenStack />
      {isSignedIn && <NavigationProbe />}
      {isSignedIn && <RecoveryBoundary>{element}</RecoveryBoundary>}
    </>
  );
}
