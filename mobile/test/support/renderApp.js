import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions, Linking } from 'react-native';
import App from '../../App';
import RecoveryBoundary from '../../src/components/states/RecoveryBoundary';
import { useAppNavigation, useCurrentRoute } from '../../src/context/AppNavigationContext';
import { useAccessStatus } from '../../src/hooks/account/useAccessStatus';
import { createFakeServer } from './fakeServer';

configure({ asyncUtilTimeout: 5000 });

let extraElement = null;
let navigationState = null;

function NavigationProbe() {
  const appNavigation = useAppNavigation();
  const currentRoute = useCurrentRoute();
  useEffect(() => {
    navigationState = { ...appNavigation, currentRoute };
  });
  return extraElement;
}

function MockScreenStack() {
  const ScreenStack = jest.requireActual('../../src/navigation/ScreenStack').default;
  const isSignedIn = useAccessStatus() === 'signedIn';
  return (
    <>
      <ScreenStack />
      <RecoveryBoundary>{isSignedIn && <NavigationProbe />}</RecoveryBoundary>
    </>
  );
}

// Mounts the probe and options.element beside the real navigator, inside the session's providers.
jest.mock('../../src/navigation/ScreenStack', () => MockScreenStack);

/**
 * Renders the whole App on the stand-ins and the fake server, and waits for its first screen.
 *
 *     const server = createFakeServer();
 *     const { senior } = server.addFamily();
 *     const { services } = await renderApp({ server, user: senior, route: 'Profile' });
 *
 * @param {object} [options]
 * @param {object} [options.server] The default is an empty fake server.
 * @param {object} [options.user] The signed-in user. Without one the app is signed out.
 * @param {object} [options.settings] Stored device settings.
 * @param {object} [options.services] Overrides for the stand-in services.
 * @param {object} [options.device] An existing fake device, such as an earlier render's.
 * @param {object} [options.window] Overrides for the window's width, height and fontScale.
 * @param {string} [options.route] A route to open, with options.params.
 * @param {import('react').ReactNode} [options.element] Mounted beside the navigator.
 */
export async function renderApp({
  server = createFakeServer(),
  user,
  settings,
  services: serviceOverrides,
  device = server.createDevice({ user, settings, services: serviceOverrides }),
  window: windowOverrides,
  route,
  params,
  element = null,
} = {}) {
  const { services } = device;
  extraElement = element;
  Linking.addEventListener.mockClear();
  services.splashScreen.isVisible = true;
  Dimensions.set({ window: { ...Dimensions.get('window'), ...windowOverrides } });

  const { unmount } = render(<App services={services} />);
  await flushPromises();
  await waitFor(() => expect(services.splashScreen.isVisible).toBe(false));
  if (route) await openRoute(route, params);
  return { server, device, services, unmount };
}

async function renderAsMember(memberKey, { server = createFakeServer(), family, ...options }) {
  const members = server.addFamily(family);
  return { ...members, ...(await renderApp({ server, user: members[memberKey], ...options })) };
}

/** Adds a family, with options.family as its overrides, and renders the App as its owner. */
export function renderFamilyApp(options = {}) {
  return renderAsMember('owner', options);
}

/** Adds a family, with options.family as its overrides, and renders the App as its senior. */
export function renderSeniorApp(options = {}) {
  return renderAsMember('senior', options);
}

export function flushPromises() {
  return act(() => Promise.resolve());
}

/** Returns the focused route of a signed-in App. */
export function getCurrentRoute() {
  return navigationState.currentRoute;
}

export function openRoute(name, params) {
  return act(async () => navigationState.openRoute(name, params));
}

export function returnHome() {
  return act(async () => navigationState.returnHome());
}

/** Delivers a deep link to the running App. */
export function openLink(url) {
  const { calls } = Linking.addEventListener.mock;
  return act(async () => calls.forEach(([, listener]) => listener({ url })));
}

/** Waits for the control with this accessible name, presses it and flushes the resulting updates. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

/** Waits for the text field with this label and replaces its text. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}
