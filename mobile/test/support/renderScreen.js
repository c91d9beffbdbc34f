import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { AppProviders } from '../../App';
import ConfirmationProvider from '../../src/components/overlays/ConfirmationProvider';
import OverlayOutlet from '../../src/components/overlays/OverlayOutlet';
import { AppNavigationContext, CurrentRouteContext } from '../../src/context/AppNavigationContext';
import { OverlayProvider } from '../../src/context/OverlayContext';
import PromptOutlet from '../../src/navigation/PromptOutlet';
import { HOME_ROUTE_NAME, selectRoutes } from '../../src/navigation/routes';
import { SignedInProviders } from '../../src/navigation/SessionShell';
import { useContainerNavigation } from '../../src/navigation/useContainerNavigation';
import { flushPromises, NavigationProbe, openRoute } from './controls';
import { createFakeServer } from './fakeServer';

/**
 * @typedef {object} RenderOptions
 * @property {string} [route] The route to open, with `params`.
 * @property {import('react').ReactNode} [element] Mounted beside the navigator.
 * @property {object} [server] The default is an empty fake server.
 * @property {object | null} [user] The signed-in user, or null for none. Without a user or device,
 *   a family is added with the overrides `family`, and its `member`, 'owner' or 'senior', signs in.
 * @property {object} [settings] Stored device settings.
 * @property {object} [services] Overrides for the stand-in services.
 * @property {object} [device] An existing fake device, such as an earlier render's.
 */

const Stack = createNativeStackNavigator();

function BlankScreen() {
  return null;
}

/** Has every signed-in route in one stack, without tabs. */
function FlatStack({ hasRealHome }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {selectRoutes('signedIn').map(({ name, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={hasRealHome || name !== HOME_ROUTE_NAME ? component : BlankScreen}
        />
      ))}
    </Stack.Navigator>
  );
}

function NavigationProviders({ children }) {
  const container = useNavigationContainerRef();
  const appNavigation = useContainerNavigation(container, { hasTabs: false });
  const [currentRoute, setCurrentRoute] = useState({ name: HOME_ROUTE_NAME });

  return (
    <NavigationContainer
      ref={container}
      onStateChange={() => setCurrentRoute(container.getCurrentRoute())}
    >
      <AppNavigationContext value={appNavigation}>
        <CurrentRouteContext value={currentRoute}>{children}</CurrentRouteContext>
      </AppNavigationContext>
    </NavigationContainer>
  );
}

/** Returns {server, device, services}, with {owner, senior, group} when it added the family. */
export function prepareDevice({
  server = createFakeServer(),
  family,
  member = 'owner',
  ...options
}) {
  const members = options.user === undefined && !options.device ? server.addFamily(family) : {};
  const device = options.device ?? server.createDevice({ user: members[member], ...options });
  return { ...members, server, device, services: device.services };
}

/**
 * Renders one screen, or only an element, in the app's providers. It mounts no tab bar and no
 * background component, and Home is blank unless it is the route.
 *
 *     const { server, owner } = await renderScreen({ route: 'Profile' });
 *
 * @param {RenderOptions} options
 */
export async function renderScreen({ route, params, element, ...options }) {
  const context = prepareDevice(options);
  const { unmount } = render(
    <AppProviders services={context.services}>
      <NavigationProviders>
        <OverlayProvider>
          <ConfirmationProvider>
            <SignedInProviders>
              <OverlayOutlet>
                <FlatStack hasRealHome={route === HOME_ROUTE_NAME} />
                <NavigationProbe />
                {element}
              </OverlayOutlet>
            </SignedInProviders>
          </ConfirmationProvider>
        </OverlayProvider>
      </NavigationProviders>
    </AppProviders>,
  );
  await flushPromises();
  if (route && route !== HOME_ROUTE_NAME) await openRoute(route, params);
  return { ...context, unmount };
}

/** renderScreen with the calls, reminders and prompts, by default on the senior's device. */
export function renderPrompts({ element, ...options } = {}) {
  const elements = (
    <>
      <PromptOutlet />
      {element}
    </>
  );
  return renderScreen({ member: 'senior', ...options, element: elements });
}
