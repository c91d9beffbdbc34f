import { act } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { AppState } from 'react-native';
import { useDataRuntime } from '../../../src/context/SessionContext';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderApp } from '../../support/renderApp';
import { createHousehold, MONTREAL } from './homeHousehold';

const CYCLE_COUNT = 4;
// One synchronization interval, which also covers the story and five rotations.
const MINUTES_PER_CYCLE = 5;

const runtimeRef = createRef();

function RuntimeProbe() {
  const runtime = useDataRuntime();
  useImperativeHandle(runtimeRef, () => runtime);
  return null;
}

function countResources() {
  const { queryClient, services, socket } = runtimeRef.current;
  const { battery, network, pinning, screenReader } = services;
  const appStateSubscriptions = AppState.addEventListener.mock.results.map(({ value }) => value);
  return {
    timerCount: jest.getTimerCount(),
    appStateListenerCount: appStateSubscriptions.filter(({ remove }) => !remove.mock.calls.length)
      .length,
    serviceListenerCounts: [battery, network, pinning, screenReader, socket].map((service) =>
      service.getListenerCount(),
    ),
    queryObserverCounts: queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.getObserversCount()),
  };
}

/** Plays a story, reconnects, and leaves the device alone until it has returned to Home. */
async function runCycle(device) {
  await pressControl(/^Story 0/);
  await pressControl('Play');
  await act(async () => device.setOnline(false));
  await act(async () => device.setOnline(true));
  for (let minute = 0; minute < MINUTES_PER_CYCLE; minute += 1) await advanceTime(60_000);
}

test('timers and listeners stay level through rotations, plays and reconnections', async () => {
  AppState.currentState = 'active';
  const { server, senior } = createHousehold({ storyCount: 3 });
  const settings = { weatherLocation: MONTREAL };
  const { device } = await renderApp({ server, user: senior, settings, element: <RuntimeProbe /> });
  await advanceTime(5000);
  await runCycle(device);
  const expectedCounts = countResources();

  for (let cycle = 1; cycle < CYCLE_COUNT; cycle += 1) await runCycle(device);

  expect(getCurrentRoute().name).toBe('Home');
  expect(server.getRequests('PUT /play-logs/:id')).toHaveLength(CYCLE_COUNT);
  expect(countResources()).toEqual(expectedCounts);
});
