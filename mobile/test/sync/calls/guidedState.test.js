import { GUIDED_STATE_INTERVAL_MS } from '../../../src/sync/calls/guidedStateSync';
import { INITIAL_VIEWPORT } from '../../../src/utils/player/viewport';
import { advanceTime, setUpController } from './setUpController';

const GUIDED_CALL = { kind: 'guided', storyId: 'story' };

afterEach(() => jest.clearAllTimers());

async function setUpHost() {
  const host = await setUpController();
  await host.connectCall(GUIDED_CALL);
  return host;
}

test('a one-second gesture sends 10 to 15 states and ends with the latest', async () => {
  const { controller, listPayloads } = await setUpHost();

  for (let frameIndex = 1; frameIndex <= 100; frameIndex += 1) {
    controller.shareViewport(0, { ...INITIAL_VIEWPORT, zoom: 1 + frameIndex / 100 });
    await advanceTime(10);
  }
  await advanceTime(GUIDED_STATE_INTERVAL_MS);

  const states = listPayloads('guided:state');
  expect(states.length).toBeGreaterThanOrEqual(10);
  expect(states.length).toBeLessThanOrEqual(15);
  expect(states.at(-1).zoom).toBe(2);
});

test('a slide change is sent at once and resets the viewport', async () => {
  const { controller, listPayloads } = await setUpHost();
  controller.shareViewport(0, { zoom: 3, panX: 0.2, panY: 0.2 });

  controller.showSlide(1);

  expect(listPayloads('guided:state').at(-1)).toMatchObject({ slideIndex: 1, ...INITIAL_VIEWPORT });
});

test('a late viewport of the previous slide is not sent', async () => {
  const { controller, listPayloads } = await setUpHost();
  controller.showSlide(1);

  controller.shareViewport(0, { zoom: 2.5, panX: 0.5, panY: 0.5 });
  await advanceTime(GUIDED_STATE_INTERVAL_MS);

  expect(listPayloads('guided:state')).toMatchObject([{ slideIndex: 1, zoom: 1 }]);
});

test('the host sends only its latest state after a reconnect', async () => {
  const { controller, listPayloads, setOnline } = await setUpHost();
  await setOnline(false);
  controller.showSlide(1);
  controller.showSlide(2);

  await setOnline(true);

  expect(listPayloads('guided:state')).toMatchObject([{ slideIndex: 2 }]);
});

test('the follower drops a stale state', async () => {
  const { controller, socket, receiveCall } = await setUpController();
  const { id: callId } = await receiveCall(GUIDED_CALL);
  await controller.answerCall();

  await socket.receiveEvent('guided:state', { callId, sequenceNumber: 5, slideIndex: 3 });
  await socket.receiveEvent('guided:state', { callId, sequenceNumber: 4, slideIndex: 2 });

  expect(controller.getState().guidedState.slideIndex).toBe(3);
});

test('the follower restores the latest state after a reconnect', async () => {
  const { controller, receiveCall, setOnline } = await setUpController();
  const call = await receiveCall(GUIDED_CALL);
  await controller.answerCall();
  await setOnline(false);
  call.guidedState = { sequenceNumber: 7, slideIndex: 4 };

  await setOnline(true);

  expect(controller.getState().guidedState.slideIndex).toBe(4);
});
