import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { HEARTBEAT_INTERVAL_MS } from '../../../src/sync/calls/callController';
import { FAMILY_WITH_PLAN } from '../../screens/calls/callScenarios';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderPrompts } from '../../support/renderScreen';

// On a phone, the UI thread's calls queue behind whatever the JavaScript thread is doing.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (callback, ...values) => setTimeout(callback, 40, ...values),
}));

const SEED = 20270301;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8);
const TIMEOUT_MS = RUN_COUNT * 10_000;
const FRAME_LAYOUT = { nativeEvent: { layout: { width: 390, height: 400 } } };
const WHOLE_PHOTO = [{ translateX: 0 }, { translateX: 0 }, { translateY: 0 }, { scale: 1 }];

const getSlide = ({ queries }) => queries.getByRole('img', { name: /^Photo \d/ });

function findAncestor(element, isMatch) {
  return isMatch(element) ? element : findAncestor(element.parent, isMatch);
}

/** Returns the slide that side shows, and its transform rounded to a hundredth. */
function readView(side) {
  const slide = getSlide(side);
  const { transform } = getAnimatedStyle(slide.find(({ props }) => props.jestAnimatedStyle));
  const roundValues = (entry) =>
    Object.fromEntries(Object.entries(entry).map(([key, value]) => [key, +value.toFixed(2) + 0]));
  return { label: slide.props['aria-label'], transform: transform.map(roundValues) };
}

function fireGesture(side, handlerName, event) {
  const detector = findAncestor(getSlide(side), ({ type }) => type === GestureDetector);
  const gestures = detector.props.gesture.toGestureArray();
  const gesture = gestures.find((candidate) => candidate.handlerName === handlerName);
  fireGestureHandler(gesture, [{}, {}, event, event]);
}

const pressButton = ({ queries }, name) => fireEvent.press(queries.getByRole('button', { name }));

const ACTIONS = {
  next: ({ host }) => pressButton(host, 'Next'),
  back: ({ host }) => pressButton(host, 'Back'),
  zoom: ({ host }) => pressButton(host, /^Zoom/),
  pinch: ({ host }, amount) =>
    fireGesture(host, 'PinchGestureHandler', { scale: 2 ** (amount / 80), focalX: 90, focalY: 90 }),
  // It pans a zoomed photo, and otherwise swipes.
  drag: ({ host }, amount) =>
    fireGesture(host, 'PanGestureHandler', { translationX: amount, translationY: amount / 3 }),
  hostNetwork: ({ host }, amount) => host.device.setOnline(amount > 0),
  seniorNetwork: ({ senior }, amount) => senior.device.setOnline(amount > 0),
  serverOutage: ({ server }, amount) => server.setReachable(amount > 0),
  redisRestart: ({ server }) => delete server.calls[0].guidedState,
};

/** Stores and relays a newer state, as relay_service.py does. */
function relayGuidedStates(server, senior) {
  server.socketHandlers.set('guided:state', ({ payload }) => {
    const [call] = server.calls;
    if (payload.sequenceNumber <= (call.guidedState?.sequenceNumber ?? -1)) return;
    call.guidedState = payload;
    server.emitToUser(senior, 'guided:state', payload);
  });
}

async function renderSide(options) {
  const app = await renderPrompts(options);
  return { ...app, queries: within(screen.UNSAFE_root) };
}

/** Renders both devices, in a guided session of three photos. */
async function startSession() {
  const server = createFakeServer();
  const members = server.addFamily(FAMILY_WITH_PLAN);
  server.addStory(members.owner, { title: 'Picnic', slideCount: 3 });
  relayGuidedStates(server, members.senior);
  // fireEvent reaches only the latest render, so the senior's device answers by itself.
  const settings = { autoAnswerUserIds: [members.owner.id] };
  const senior = await renderSide({ server, user: members.senior, settings });
  const params = { member: members.senior };
  const host = await renderSide({
    server,
    user: members.owner,
    route: 'GuidedStoryPicker',
    params,
  });
  await pressControl('Picnic, 3 photos');
  await senior.queries.findByText('1 of 3', {}, { timeout: 60_000, interval: 1000 });
  for (const side of [host, senior]) {
    const { props } = findAncestor(getSlide(side), (element) => element.props.onLayout);
    await act(async () => props.onLayout(FRAME_LAYOUT));
  }
  return { server, host, senior };
}

/** Runs steps, ends every outage, and returns what both devices show after one heartbeat. */
async function runSteps(steps) {
  const session = await startSession();
  const { server, host, senior } = session;
  for (const { action, amount, delayMs } of steps) {
    await act(async () => ACTIONS[action](session, amount));
    await advanceTime(delayMs);
  }
  await act(async () => {
    server.setReachable(true);
    [host, senior].forEach(({ device }) => device.setOnline(true));
  });
  // React applies a state when the time has advanced, and its animation needs more time.
  for (const delayMs of [1000, HEARTBEAT_INTERVAL_MS, 1000]) await advanceTime(delayMs);
  const views = { hostView: readView(host), seniorView: readView(senior) };
  [host, senior].forEach(({ unmount }) => unmount());
  return views;
}

test.each([
  ['Next', ['zoom', 'next'], 'Photo 2 of 3'],
  ['Back', ['next', 'zoom', 'back'], 'Photo 1 of 3'],
])('after a zoom and %s, both see the whole photo', async (_name, actions, label) => {
  // The last press comes while the zoom is still animating.
  const steps = actions.map((action) => ({ action, delayMs: action === 'zoom' ? 200 : 700 }));

  const views = await runSteps(steps);

  const expectedView = { label, transform: WHOLE_PHOTO };
  expect(views).toEqual({ hostView: expectedView, seniorView: expectedView });
});

test(
  'after any gestures and outages, the senior’s view converges to the host’s',
  async () => {
    const stepArbitrary = record({
      action: constantFrom('next', 'back', 'zoom', 'pinch', 'drag', ...Object.keys(ACTIONS)),
      amount: integer({ min: -160, max: 160 }),
      delayMs: constantFrom(0, 16, 50, 200, 700),
    });
    const property = asyncProperty(
      array(stepArbitrary, { minLength: 2, maxLength: 20, size: 'max' }),
      async (steps) => {
        const { hostView, seniorView } = await runSteps(steps);
        expect(seniorView).toEqual(hostView);
      },
    );
    await assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  TIMEOUT_MS,
);
