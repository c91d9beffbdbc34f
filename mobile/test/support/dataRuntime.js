import { act, renderHook } from '@testing-library/react-native';
import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { DataProvider } from '../../src/context/DataProvider';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { selectEntries } from '../../src/store/outboxSlice';
import { selectUploads } from '../../src/store/uploadsSlice';
import { CACHE_SAVE_DELAY_MS } from '../../src/sync/cache/cachePersistence';
import { buildListQuery, observeQuery } from '../../src/sync/cache/queries';
import { createDataRuntime } from '../../src/sync/dataRuntime';
import { applyPendingMutations } from '../../src/sync/outbox/pendingMutations';
import { buildSourceItems } from '../standIns';
import { createFakeServer } from './fakeServer';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

const consoleSpies = [];

/** Sets the clock and silences logWarning for each test of the calling file. */
export function setUpDataTests() {
  beforeEach(() => {
    jest.setSystemTime(new Date('2027-03-01T12:00:00Z'));
    consoleSpies.push(jest.spyOn(console, 'warn').mockReturnValue());
  });
  afterEach(() => {
    jest.clearAllTimers();
    consoleSpies.splice(0).forEach((spy) => spy.mockRestore());
  });
}

/** Advances fake timers. The default runs all promise chains and is shorter than any backoff. */
export function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Silences the errors that redux-persist and TanStack Query log for an injected storage fault. */
export function silenceStorageErrors() {
  consoleSpies.push(jest.spyOn(console, 'error').mockReturnValue());
}

export function waitForCacheSave() {
  return advanceTime(2 * CACHE_SAVE_DELAY_MS);
}

/** Creates a server with a family, the owner's phone and the senior's tablet. */
export function createHousehold() {
  const server = createFakeServer();
  const family = server.addFamily();
  return {
    server,
    ...family,
    cards: server.collections.noticeCards,
    phone: server.createDevice({ user: family.owner }),
    tablet: server.createDevice({ user: family.senior }),
  };
}

export function buildGalleryDraft({ sourceItems = buildSourceItems(3), ...fields } = {}) {
  return {
    title: 'Picnic',
    mode: 'photo',
    sourceAlbum: { source: 'local', externalRef: 'all' },
    slides: sourceItems.map((sourceItem) => ({ sourceItem, caption: sourceItem.externalRef })),
    ...fields,
  };
}

/** Wraps the I/O of services so that after kill() no call has an effect and none returns. */
function createKillSwitch(services) {
  let remainingStepCount = Infinity;

  function takeStep() {
    remainingStepCount -= 1;
    return remainingStepCount < 0 ? new Promise(() => undefined) : Promise.resolve();
  }

  const guardFunction =
    (performIo) =>
    async (...ioArguments) => {
      await takeStep();
      return performIo(...ioArguments).finally(takeStep);
    };
  const guardService = (service) =>
    new Proxy(service, { get: (target, name) => guardFunction(target[name]) });

  return {
    services: {
      ...services,
      httpAdapter: guardFunction(services.httpAdapter),
      files: guardService(services.files),
      keyValueStorage: guardService(services.keyValueStorage),
      secureStorage: guardService(services.secureStorage),
    },
    /** Each I/O call is two steps: its start and its return. */
    haltAfterSteps(stepCount) {
      remainingStepCount = stepCount;
    },
    isHalted: () => remainingStepCount < 0,
  };
}

/** Starts the data layer on device without React, with resource observed as by a mounted screen. */
export async function launchRuntime(device, resource = NOTICE_CARDS) {
  const { services, haltAfterSteps, isHalted } = createKillSwitch(device.services);
  const runtime = createDataRuntime(services);
  const { store, queryClient, client } = runtime;
  const controller = new AbortController();
  await runtime.start();
  observeQuery(
    { queryClient, signal: controller.signal },
    buildListQuery(client, resource),
    jest.fn(),
  );
  await advanceTime();

  const getEntries = () => selectEntries(store.getState());
  return {
    ...runtime,
    haltAfterSteps,
    isHalted,
    getEntries,
    getUploads: () => selectUploads(store.getState()),
    getRows: ({ name }) =>
      applyPendingMutations(
        queryClient.getQueryData([name]) ?? [],
        getEntries().filter((entry) => entry.resource.name === name),
      ),
    /** Kills this launch without letting it write anything more, and returns the next launch. */
    restart() {
      haltAfterSteps(0);
      controller.abort();
      runtime.stop();
      return launchRuntime(device, resource);
    },
  };
}

/** Renders useHook inside DataProvider and lets the first requests finish. */
export async function renderDataHook(device, useHook, options) {
  function Providers({ children }) {
    return (
      <ServicesProvider services={device.services}>
        <DataProvider>{children}</DataProvider>
      </ServicesProvider>
    );
  }
  const view = renderHook(useHook, { wrapper: Providers, ...options });
  // The hook mounts when the first act() ends, and its requests finish during the second.
  await advanceTime();
  await advanceTime();
  return view;
}

/** Runs action inside act(), lets the work that it starts finish, and returns its result. */
export async function performAction(action) {
  const result = await act(async () => action());
  await advanceTime();
  await advanceTime();
  return result;
}
