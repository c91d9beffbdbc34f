import './native';
import { render, screen, waitFor } from '@testing-library/react-native';

const { ExpoSplashScreen } = globalThis.expo.modules;

function loadRootComponent() {
  const registerRootComponent = jest
    .spyOn(require('expo'), 'registerRootComponent')
    .mockImplementation(jest.fn());
  process.env.EXPO_PUBLIC_API_URL = 'https://veranda.test';
  require('../../index');
  return registerRootComponent.mock.lastCall[0];
}

// Loaded outside the test, so that transpiling the whole app does not count towards its timeout.
const RootComponent = loadRootComponent();

test('the production entry replaces the splash screen with Sign-in', async () => {
  render(<RootComponent />);
  await waitFor(() => expect(ExpoSplashScreen.hide).toHaveBeenCalled(), { timeout: 30_000 });
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});
