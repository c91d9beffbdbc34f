import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useAppNavigation, useCurrentRoute } from '../../src/context/AppNavigationContext';

// In fake time, so the machine's speed does not matter.
configure({ asyncUtilTimeout: 5000 });

export const TOUCH_POINT = { pageX: 200, pageY: 700 };

let navigationState = null;

/** Connects getCurrentRoute, openRoute and returnHome to the rendered navigator. */
export function NavigationProbe() {
  const appNavigation = useAppNavigation();
  const currentRoute = useCurrentRoute();
  useEffect(() => {
    navigationState = { ...appNavigation, currentRoute };
  });
  return null;
}

export function getCurrentRoute() {
  return navigationState.currentRoute;
}

export function openRoute(name, params) {
  return act(async () => navigationState.openRoute(name, params));
}

export function returnHome() {
  return act(async () => navigationState.returnHome());
}

export function flushPromises() {
  return act(() => Promise.resolve());
}

/** Waits for the control with this accessible name, presses it and flushes the resulting updates. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

/** Like pressControl, with touch coordinates. Jest performs no layout, so they are arbitrary. */
export async function tapControl(name, { role = 'button', ...point } = {}) {
  const nativeEvent = { ...TOUCH_POINT, ...point };
  fireEvent.press(await screen.findByRole(role, { name }), { nativeEvent });
  await flushPromises();
}

/** Waits for the text field with this label and replaces its text. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}
