import {
  HEARTBEAT_INTERVAL_MS,
  LOCAL_RING_TIMEOUT_MS,
} from '../../../src/sync/calls/callController';
import { RECONNECT_TIMEOUT_MS } from '../../../src/sync/calls/mediaConnection';
import { createCallMediaStandIn } from '../../standIns';
import { advanceTime, setUpController } from './setUpController';

afterEach(() => jest.clearAllTimers());

describe('an outgoing call', () => {
  test('plays the ringback until it is answered', async () => {
    const { server, callMedia, placeCall } = await setUpController();
    const call = await placeCall();
    expect(callMedia.activeTone).toBe('ringback');

    server.answerCall(call);
    await advanceTime();
    expect(callMedia.activeTone).toBeNull();
  });

  test.each(['declined', 'no_answer'])('ends as %s and closes its media', async (endReason) => {
    const { server, controller, callMedia, placeCall } = await setUpController();
    server.endCall(await placeCall(), endReason);
    await advanceTime();
    expect(controller.getState().outcome).toBe(endReason);
    expect(callMedia.session).toBeNull();
  });

  test('is not queued while offline', async () => {
    const { server, controller, placeCall, setOnline } = await setUpController();
    await setOnline(false);
    await placeCall();
    await setOnline(true);
    expect(controller.getState().outcome).toBe('network_error');
    expect(server.calls).toEqual([]);
  });

  test('rings nobody without the microphone', async () => {
    const { server, controller, permissions, placeCall } = await setUpController();
    permissions.setStatus('microphone', 'denied');
    await placeCall();
    expect(controller.getState().outcome).toBe('microphone_denied');
    expect(server.calls).toEqual([]);
  });

  test('goes on without video when the camera is denied', async () => {
    const { controller, permissions, connectCall } = await setUpController();
    permissions.setStatus('camera', 'denied');
    await connectCall();
    expect(controller.getState()).toMatchObject({ phase: 'active', media: { hasCamera: false } });
  });

  test('that is cancelled while its media opens rings nobody and closes the media', async () => {
    const { server, controller, callMedia, placeCall } = await setUpController();
    const { openSession } = callMedia;
    callMedia.openSession = (options) => {
      controller.hangUp();
      return openSession(options);
    };
    await placeCall();
    expect(server.calls).toEqual([]);
    expect(callMedia.session).toBeNull();
  });

  test('joins the call that the other member placed at the same time', async () => {
    const { server, controller, senior, placeCall } = await setUpController();
    server.socketHandlers.set('call:ring', ({ user }) => ({
      call: server.answerCall(server.ringCall(senior, user)),
      iceServers: [],
    }));
    const call = await placeCall();
    expect(controller.getState()).toMatchObject({ phase: 'active', call: { id: call.id } });
  });
});

describe('an incoming call', () => {
  test('opens no microphone or camera before it is answered', async () => {
    const { controller, callMedia, receiveCall } = await setUpController();
    await receiveCall();
    expect(controller.getState().phase).toBe('incoming');
    expect(callMedia.session).toBeNull();
  });

  test('that started during an outage rings after the reconnect', async () => {
    const { controller, receiveCall, setOnline } = await setUpController();
    await setOnline(false);
    await receiveCall();
    await setOnline(true);
    expect(controller.getState().phase).toBe('incoming');
  });

  test('stops ringing when another device answers', async () => {
    const { server, controller, receiveCall } = await setUpController();
    server.answerCall(await receiveCall());
    await advanceTime();
    expect(controller.getState().phase).toBe('idle');
  });

  test('stops ringing by itself while the server is unreachable', async () => {
    const { controller, receiveCall, setOnline } = await setUpController();
    await receiveCall();
    await setOnline(false);
    await advanceTime(LOCAL_RING_TIMEOUT_MS);
    expect(controller.getState().phase).toBe('idle');
  });

  test('that is answered with the microphone denied ends with that cause', async () => {
    const { controller, permissions, receiveCall, listPayloads } = await setUpController();
    permissions.setStatus('microphone', 'denied');
    await receiveCall();
    await controller.answerCall();
    await advanceTime();
    expect(listPayloads('call:end')).toMatchObject([{ microphoneError: 'denied' }]);
  });

  test('that is answered while the microphone fails ends with that cause', async () => {
    const { controller, callMedia, receiveCall, listPayloads } = await setUpController();
    callMedia.openSession = () => Promise.reject(new Error('NotReadableError'));
    await receiveCall();
    await controller.answerCall();
    await advanceTime();
    expect(listPayloads('call:end')).toMatchObject([{ microphoneError: 'unavailable' }]);
  });

  test('that is declined during an outage is declined after the reconnect', async () => {
    const { controller, receiveCall, setOnline } = await setUpController();
    const call = await receiveCall();
    await setOnline(false);
    controller.declineCall();
    await advanceTime(1000);
    await setOnline(true);
    expect(call.state).toBe('declined');
    expect(controller.getState().phase).toBe('ended');
  });

  test('does not ring again while the server fails to record its decline', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { server, controller, receiveCall } = await setUpController();
    server.socketHandlers.set('call:decline', () => ({ code: 'service_unavailable' }));
    await receiveCall();
    controller.declineCall();
    await advanceTime();
    expect(controller.getState().phase).toBe('ended');
  });

  test('that is answered during a short outage connects after the reconnect', async () => {
    const { controller, receiveCall, setOnline } = await setUpController();
    await receiveCall();
    await setOnline(false);
    controller.answerCall();
    await advanceTime(1000);
    await setOnline(true);
    expect(controller.getState().phase).toBe('active');
  });

  test('that is answered during a long outage ends as a lost connection', async () => {
    const { controller, receiveCall, setOnline } = await setUpController();
    const call = await receiveCall();
    await setOnline(false);
    controller.answerCall();
    await advanceTime(20_000);
    await setOnline(true);
    expect(call).toMatchObject({ answeredAt: null, endReason: 'connection_lost' });
  });

  test('is not declined when the app closes', async () => {
    const { receiveCall, stopListening } = await setUpController();
    const call = await receiveCall();
    stopListening();
    await advanceTime();
    expect(call.state).toBe('ringing');
  });
});

describe('an active call', () => {
  test('sends heartbeats and has no time limit', async () => {
    const { controller, connectCall, listPayloads } = await setUpController();
    const call = await connectCall();
    await advanceTime(360 * HEARTBEAT_INTERVAL_MS);
    expect(controller.getState().phase).toBe('active');
    expect(listPayloads('call:sync').filter(({ callId }) => callId === call.id)).toHaveLength(360);
  });

  test('reports in each heartbeat whether media flows', async () => {
    const { callMedia, connectCall, listPayloads } = await setUpController();
    await connectCall();
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    callMedia.session.updateState({ isConnected: false });
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(listPayloads('call:sync').slice(-2)).toMatchObject([
      { isMediaConnected: true },
      { isMediaConnected: false },
    ]);
  });

  test('that is hung up during an outage ends as hung up after the reconnect', async () => {
    const { controller, connectCall, setOnline } = await setUpController();
    const call = await connectCall();
    await setOnline(false);
    controller.hangUp();
    await advanceTime(1000);
    await setOnline(true);
    expect(call.endReason).toBe('hung_up');
  });

  test('survives a socket reconnect and restarts ICE once', async () => {
    const { controller, callMedia, connectCall, setOnline } = await setUpController();
    await connectCall();
    await setOnline(false);
    await setOnline(true);
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(controller.getState().phase).toBe('active');
    expect(callMedia.iceRestartCount).toBe(1);
  });

  test('reconnects a socket that acknowledges no heartbeat', async () => {
    const { socket, callMedia, connectCall } = await setUpController();
    await connectCall();
    jest.spyOn(socket, 'emitWithAck').mockRejectedValueOnce(new Error('operation has timed out'));
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(callMedia.iceRestartCount).toBe(1);
  });

  test('that ended during an outage ends after the reconnect', async () => {
    const { server, controller, connectCall, setOnline } = await setUpController();
    const call = await connectCall();
    await setOnline(false);
    server.endCall(call, 'hung_up');
    await setOnline(true);
    expect(controller.getState().outcome).toBe('hung_up');
  });

  test('ends on both sides when its media never connects', async () => {
    const callMedia = createCallMediaStandIn({ connectsImmediately: false });
    const { controller, connectCall } = await setUpController({ callMedia });
    const call = await connectCall();
    await advanceTime(RECONNECT_TIMEOUT_MS);
    expect(controller.getState().outcome).toBe('connection_lost');
    expect(call.endReason).toBe('connection_lost');
  });

  test('goes on when its media reconnects before the timeout', async () => {
    const { controller, callMedia, connectCall } = await setUpController();
    await connectCall();
    callMedia.session.updateState({ isConnected: false });
    await advanceTime(RECONNECT_TIMEOUT_MS - 1);
    callMedia.session.updateState({ isConnected: true });
    await advanceTime(RECONNECT_TIMEOUT_MS);
    expect(controller.getState().phase).toBe('active');
  });

  test('receives only its own signals', async () => {
    const { socket, callMedia, connectCall } = await setUpController();
    const call = await connectCall();
    await socket.receiveEvent('call:signal', { callId: 'previous', signal: { type: 'answer' } });
    await socket.receiveEvent('call:signal', {
      callId: call.id,
      signal: { type: 'offer_request' },
    });
    expect(callMedia.receivedSignals).toEqual([{ type: 'offer_request' }]);
  });

  test('leaves no media or timer behind on sign-out', async () => {
    const { callMedia, connectCall, stopListening } = await setUpController();
    await connectCall();
    stopListening();
    await advanceTime();
    expect(callMedia.session).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });
});
