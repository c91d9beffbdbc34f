import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useActivity } from '../../../src/context/ActivityContext';
import { useTimeout } from '../../../src/hooks/ui/useTimeout';
import { fillField, getCurrentRoute, openRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { setAppState } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { MINUTE_MS } from './support';

const settings = { autoReturnSec: 30 };

function OneMinuteActivity({ name }) {
  const [isActive, setIsActive] = useState(true);
  useActivity(name, isActive);
  useTimeout(() => setIsActive(false), MINUTE_MS);
  return null;
}

async function getRouteNameAfter(durationMs) {
  await advanceTime(durationMs);
  return getCurrentRoute().name;
}

test('a press restarts the countdown', async () => {
  await renderApp({ member: 'senior', route: 'Settings', settings });
  await advanceTime(20_000);

  await pressControl(/^Language/);

  expect(await getRouteNameAfter(29_000)).toBe('Settings');
  expect(await getRouteNameAfter(1000)).toBe('Home');
});

test('the return closes an open sheet', async () => {
  await renderApp({ member: 'senior', route: 'Settings', settings });

  await pressControl(/^Language/);

  await advanceTime(30_000);

  expect(screen.queryByText('Français')).toBeNull();
});

test.each(['call', 'prompt', 'reminder'])('the countdown starts again after a %s', async (name) => {
  await renderApp({
    member: 'senior',
    route: 'Family',
    settings,
    element: <OneMinuteActivity name={name} />,
  });
  await advanceTime(MINUTE_MS);

  expect(await getRouteNameAfter(29_000)).toBe('Family');
  expect(await getRouteNameAfter(1000)).toBe('Home');
});

test('playback delays the return only until it finishes', async () => {
  await renderApp({
    member: 'senior',
    route: 'Family',
    settings,
    element: <OneMinuteActivity name="playback" />,
  });

  expect(await getRouteNameAfter(58_000)).toBe('Family');
  expect(await getRouteNameAfter(2000)).toBe('Home');
});

test('an editor on the senior’s device closes ten minutes after the last keystroke', async () => {
  await renderApp({ member: 'senior', route: 'SeniorPairing', settings });
  await advanceTime(9 * MINUTE_MS);

  await fillField('Pairing code', 'AC');

  expect(await getRouteNameAfter(9 * MINUTE_MS)).toBe('SeniorPairing');
  expect(await getRouteNameAfter(MINUTE_MS)).toBe('Home');
});

test('a screen above an editor stays open on a family phone', async () => {
  await renderApp({ route: 'Profile', settings });
  await openRoute('PinnedMode');

  expect(await getRouteNameAfter(11 * MINUTE_MS)).toBe('PinnedMode');
});

test('time in the photo picker does not count', async () => {
  const mediaPicker = { pickMedia: () => new Promise(jest.fn()) };
  await renderApp({ member: 'senior', route: 'Profile', settings, services: { mediaPicker } });

  await pressControl('Add a photo');

  expect(await getRouteNameAfter(11 * MINUTE_MS)).toBe('Profile');
});

test('time in the background does not count', async () => {
  await renderApp({ member: 'senior', route: 'Family', settings });

  await setAppState('background');
  await advanceTime(2 * MINUTE_MS);
  await setAppState('active');

  expect(await getRouteNameAfter(29_000)).toBe('Family');
});
