// Once a routine is done for a date, nothing asks about that date again. The senior's device runs
// its real hooks, cache, outbox and storage while its circumstances change at random.
import { act } from '@testing-library/react-native';
import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  record,
  subarray,
} from 'fast-check';
import { useDueRoutine } from '../../../src/hooks/routines/useDueRoutine';
import {
  advanceTime,
  createHousehold,
  performAction,
  renderDataHook,
  setUpDataTests,
  waitForCacheSave,
} from '../../support/dataRuntime';
import { buildInstant, changeRemotely } from '../../support/routines';

setUpDataTests();

const SEED = 20270112;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 30);
const MINUTE_MS = 60_000;
// On the second date, daylight saving time ends and Toronto repeats the hour from 1:00.
const START_TIMES = [buildInstant('08:00'), buildInstant('00:30', '2027-11-07')];
const TIME_ZONES = ['America/Toronto', 'America/Halifax', 'America/Winnipeg', 'Pacific/Auckland'];

const defineStep = (type, value = constant(null)) => record({ type: constant(type), value });
const stepArbitrary = oneof(
  defineStep('moveRoutine', integer({ min: -60, max: 10 })),
  defineStep('changeDays', subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4 })),
  defineStep('setEnabled', boolean()),
  defineStep('moveClock', oneof(integer({ min: -90, max: 90 }), constantFrom(-1440, 1440))),
  defineStep('changeTimeZone', constantFrom(...TIME_ZONES)),
  defineStep('setOnline', boolean()),
  defineStep('restart'),
  defineStep('replaceDevice'),
  defineStep('answer', constantFrom('onDone', 'onLater')),
);

async function startScenario(startTime) {
  jest.setSystemTime(startTime);
  const { server, group, senior, tablet } = createHousehold();
  const formatGroupTime = (offsetMin) =>
    new Date(Date.now() + offsetMin * MINUTE_MS).toLocaleTimeString('en-GB', {
      timeZone: group.timeZone,
      timeStyle: 'short',
    });
  const { id } = server.addRoutine(group, { timeOfDay: formatGroupTime(0) });
  const doneDates = new Set();
  const repeatedDates = [];
  let device = tablet;
  let view;

  function useObservedPrompt() {
    const prompt = useDueRoutine({ isActive: false });
    if (doneDates.has(prompt?.occurrence.date)) repeatedDates.push(prompt.occurrence.date);
    return prompt;
  }

  async function launchApp() {
    await waitForCacheSave();
    view?.unmount();
    view = await renderDataHook(device, useObservedPrompt);
  }

  const editRoutine = (changes) =>
    changeRemotely(() => server.collections.routines.storeRow(group.id, { id, ...changes }));

  const steps = {
    moveRoutine: (offsetMin) => editRoutine({ timeOfDay: formatGroupTime(offsetMin) }),
    changeDays: (days) => editRoutine({ days }),
    setEnabled: (enabled) => editRoutine({ enabled }),
    async moveClock(offsetMin) {
      jest.setSystemTime(Date.now() + offsetMin * MINUTE_MS);
      await advanceTime(MINUTE_MS);
    },
    changeTimeZone: (timeZone) =>
      changeRemotely(() => {
        group.timeZone = timeZone;
        server.notifyChange(group.id, 'group');
      }),
    setOnline: (isOnline) => changeRemotely(() => device.setOnline(isOnline)),
    restart: launchApp,
    // An answer that never left the previous device is lost with it, so that device syncs first.
    async replaceDevice() {
      await steps.setOnline(true);
      device = server.createDevice({ user: senior });
      await launchApp();
    },
    async answer(handlerName) {
      const prompt = view.result.current;
      if (!prompt) return;
      await act(async () => prompt[handlerName]());
      if (handlerName === 'onDone') doneDates.add(prompt.occurrence.date);
      await advanceTime();
    },
  };

  await launchApp();
  return { steps, doneDates, repeatedDates, stop: () => performAction(() => view.unmount()) };
}

test(
  'a date that is done is never asked about again',
  async () => {
    const property = asyncProperty(
      constantFrom(...START_TIMES),
      boolean(),
      array(stepArbitrary, { minLength: 4, maxLength: 12 }),
      async (startTime, isAnsweredOnline, randomSteps) => {
        const { steps, doneDates, repeatedDates, stop } = await startScenario(startTime);
        await steps.setOnline(isAnsweredOnline);
        await steps.answer('onDone');

        for (const { type, value } of randomSteps) await steps[type](value);
        await stop();

        expect(doneDates.size).toBeGreaterThan(0);
        expect(repeatedDates).toEqual([]);
      },
    );

    await assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * 5000,
);
