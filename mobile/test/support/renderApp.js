import { act, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { flushPromises, openRoute } from './controls';
import { ExtraElementContext } from './ProbedScreenStack';
import { prepareDevice } from './renderScreen';

/**
 * Renders the whole App, and waits for its first screen. It is slower than renderScreen, and is for
 * tests of tabs, links, signing in and out, and background components.
 * @param {import('./renderScreen').RenderOptions} [options]
 */
export async function renderApp({ route, params, element, ...options } = {}) {
  const context = prepareDevice(options);
  const { splashScreen } = context.services;
  Linking.addEventListener.mockClear();
  splashScreen.isVisible = true;

  const { unmount } = render(
    <ExtraElementContext value={element}>
      <App services={context.services} />
    </ExtraElementContext>,
  );
  await flushPromises();
  await waitFor(() => expect(splashScreen.isVisible).toBe(false));
  if (route) await openRoute(route, params);
  return { ...context, unmount };
}

/** Delivers a deep link to the running App. */
export function openLink(url) {
  const { calls } = Linking.addEventListener.mock;
  return act(async () => calls.forEach(([, listener]) => listener({ url })));
}

export const renderFamilyApp = renderApp;
export const renderSeniorApp = (options) => renderApp({ member: 'senior', ...options });
export * from './controls';
