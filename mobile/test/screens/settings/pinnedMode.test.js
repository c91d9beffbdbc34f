import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createPinningStandIn } from '../../standIns';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { setAppState } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { enterPins, PIN } from './support';

const settings = { pinned: true };

async function getIsPinned({ pinning }) {
  return (await pinning.getState()).isPinned;
}

test('a launch in pinned mode pins the screen', async () => {
  const { services } = await renderApp({ member: 'senior', settings });

  expect(await getIsPinned(services)).toBe(true);
});

test('pinned mode keeps the screen awake', async () => {
  const { services } = await renderApp({ member: 'senior', settings });

  expect(services.keepAwake.getActiveTags()).toHaveLength(1);
});

test('the app pins the screen again when it returns after a system gesture', async () => {
  const { services } = await renderApp({ member: 'senior', settings });
  await act(async () => services.pinning.setState({ isPinned: false }));

  await setAppState('background');
  await setAppState('active');

  expect(await getIsPinned(services)).toBe(true);
});

test('turning pinned mode off releases the screen', async () => {
  const { services } = await renderApp({ member: 'senior', route: 'PinnedMode', settings });

  await pressControl('Keep Veranda open', 'switch');

  expect(await getIsPinned(services)).toBe(false);
  expect(services.keepAwake.getActiveTags()).toEqual([]);
});

test('turning pinned mode on first requires a PIN', async () => {
  const { services } = await renderApp({ route: 'PinnedMode' });

  await pressControl('Keep Veranda open', 'switch');
  expect(await getIsPinned(services)).toBe(false);
  await enterPins(PIN, PIN);

  expect(await getIsPinned(services)).toBe(true);
});

test('the screen follows the true state of Guided Access', async () => {
  const pinning = createPinningStandIn({ mechanism: 'guidedAccess' });
  await renderApp({ member: 'senior', route: 'PinnedMode', settings, services: { pinning } });
  expect(screen.getByText(/^Guided Access is off/)).toBeOnTheScreen();

  await act(async () => pinning.setState({ isPinned: true }));

  expect(screen.getByText(/^Guided Access is on/)).toBeOnTheScreen();
});

test.each([
  ['the senior’s device stays', 'senior', 1],
  ['a family phone does not stay', 'owner', 0],
])('%s awake while it charges', async (_, member, expectedTagCount) => {
  const { services } = await renderApp({ member });

  await act(async () => services.battery.setState({ isCharging: true }));

  expect(services.keepAwake.getActiveTags()).toHaveLength(expectedTagCount);
});

if (Platform.OS === 'android') {
  test('pinned mode swallows the Back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ member: 'senior', route: 'Family', settings });
    const [, handleBack] = addListener.mock.lastCall;

    expect(await act(async () => handleBack())).toBe(true);
    expect(getCurrentRoute().name).toBe('Family');
  });
}
