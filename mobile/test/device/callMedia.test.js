import './native';
import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';
import { callMedia } from '../../src/device/calls';
import { OFFER_RETRY_DELAY_MS } from '../../src/device/calls/peerConnection';

jest.mock('react-native-webrtc/lib/commonjs/Logger');

const { InCallManager, WebRTCModule } = NativeModules;
const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
const buildDescription = (type, negotiationId) => ({ type, negotiationId, sdp: 'v=0' });

let session;
let signals;

async function openSession({ hasVideo = true } = {}) {
  signals = [];
  const onSignal = (signal) => signals.push(signal);
  session = await callMedia.openSession({ hasVideo, onChange: jest.fn(), onSignal });
}

async function connectSession({ hasVideo, ...options }) {
  await openSession({ hasVideo });
  session.connectPeer({ receivesVideo: true, getIceServers: () => [], ...options });
  if (options.isOfferer) await session.receiveSignal({ type: 'offer_request' });
}

async function emitNativeEvent(eventName, fields) {
  const [, pcId] = WebRTCModule.peerConnectionInit.mock.lastCall;
  DeviceEventEmitter.emit(eventName, { pcId, ...fields });
  await jest.advanceTimersByTimeAsync(0);
}

const setConnectionState = (connectionState) =>
  emitNativeEvent('peerConnectionStateChanged', { connectionState });
const listSignals = (type) => signals.filter((signal) => signal.type === type);

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

afterEach(() => session.close());

describe('the offerer', () => {
  test('repeats its offer while it is not connected', async () => {
    await connectSession({ isOfferer: true });
    await jest.advanceTimersByTimeAsync(OFFER_RETRY_DELAY_MS);
    expect(listSignals('offer')).toEqual([
      buildDescription('offer', 1),
      buildDescription('offer', 2),
    ]);
  });

  test('sends no more offers once it is connected', async () => {
    await connectSession({ isOfferer: true });
    await setConnectionState('connected');
    await jest.advanceTimersByTimeAsync(OFFER_RETRY_DELAY_MS);
    expect(listSignals('offer')).toHaveLength(1);
  });

  test('restarts ICE with the latest credentials when the connection drops', async () => {
    let credential = 'first';
    const getIceServers = () => [{ urls: ['turn:relay.test'], username: 'user', credential }];
    await connectSession({ isOfferer: true, getIceServers });
    await setConnectionState('connected');
    credential = 'renewed';

    await setConnectionState('disconnected');

    expect(WebRTCModule.peerConnectionCreateOffer.mock.lastCall[1]).toEqual({ IceRestart: 'true' });
    expect(WebRTCModule.peerConnectionSetConfiguration.mock.lastCall[0]).toMatchObject({
      iceServers: [{ credential: 'renewed' }],
    });
  });

  test('ignores the answer to a replaced offer', async () => {
    await connectSession({ isOfferer: true });
    await session.restartIce();
    await session.receiveSignal(buildDescription('answer', 1));
    expect(WebRTCModule.peerConnectionSetRemoteDescription).not.toHaveBeenCalled();
  });

  test('still receives video without a camera', async () => {
    await connectSession({ isOfferer: true, hasVideo: false });
    expect(WebRTCModule.peerConnectionAddTransceiver.mock.lastCall[1]).toEqual({
      type: 'video',
      init: { direction: 'recvonly' },
    });
  });

  test('sends each candidate with the id of its offer', async () => {
    await connectSession({ isOfferer: true });
    await emitNativeEvent('peerConnectionGotICECandidate', { sdp: {}, candidate: CANDIDATE });
    expect(signals.at(-1)).toEqual({ type: 'candidate', negotiationId: 1, ...CANDIDATE });
  });
});

describe('the answerer', () => {
  beforeEach(() => connectSession({ isOfferer: false }));

  test('requests the first offer', () => {
    expect(signals).toEqual([{ type: 'offer_request' }]);
  });

  test('answers only the newest of two reordered offers', async () => {
    await session.receiveSignal(buildDescription('offer', 2));
    await session.receiveSignal(buildDescription('offer', 1));
    expect(listSignals('answer')).toEqual([buildDescription('answer', 2)]);
  });

  test('buffers a candidate that arrives before its offer', async () => {
    await session.receiveSignal({ type: 'candidate', negotiationId: 1, ...CANDIDATE });
    expect(WebRTCModule.peerConnectionAddICECandidate).not.toHaveBeenCalled();

    await session.receiveSignal(buildDescription('offer', 1));
    expect(WebRTCModule.peerConnectionAddICECandidate.mock.lastCall[1]).toEqual(CANDIDATE);
  });
});

test.each([
  ['setMuted', true, 'audio-track', { isMuted: true }],
  ['setCameraOn', false, 'video-track', { isCameraOn: false }],
])('%s(%s) disables %s and tells the peer', async (method, value, trackId, expectedState) => {
  await connectSession({ isOfferer: false });
  session[method](value);
  expect(WebRTCModule.mediaStreamTrackSetEnabled).toHaveBeenCalledWith(-1, trackId, false);
  expect(signals.at(-1)).toMatchObject({ type: 'track_state', ...expectedState });
});

test('the track state of the peer becomes the remote state', async () => {
  await connectSession({ isOfferer: false });
  await session.receiveSignal({ type: 'track_state', isMuted: true, isCameraOn: true });
  expect(session.getState()).toMatchObject({ isRemoteMuted: true, isRemoteCameraOn: true });
});

test('flipCamera selects the rear camera', async () => {
  await openSession();
  await session.flipCamera();
  expect(WebRTCModule.mediaStreamTrackApplyConstraints.mock.lastCall[1].facingMode).toBe(
    'environment',
  );
  expect(session.getState().isFrontCamera).toBe(false);
});

test('a camera failure leaves an audio-only session', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  WebRTCModule.getUserMedia.mockImplementationOnce((_constraints, _onSuccess, onFailure) =>
    onFailure('AbortError', 'The camera is in use'),
  );
  await openSession();
  expect(session.getState().hasCamera).toBe(false);
});

test.each([
  [true, 0],
  [false, -1],
])('setSpeakerOn(%s) selects audio route %s', async (isSpeakerOn, expectedRoute) => {
  await openSession();
  session.setSpeakerOn(isSpeakerOn);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedRoute);
});

test('close releases the microphone, the camera and the connection', async () => {
  await connectSession({ isOfferer: true });
  session.close();
  expect(WebRTCModule.mediaStreamTrackRelease.mock.calls).toEqual([
    ['audio-track'],
    ['video-track'],
  ]);
  expect(WebRTCModule.peerConnectionClose).toHaveBeenCalled();
});

test('close restores the keep-awake flag that InCallManager.stop clears', async () => {
  await openSession();
  session.close();
  await jest.advanceTimersByTimeAsync(100);
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(InCallManager.setKeepScreenOn).toHaveBeenCalledWith(true);
});

test('VideoView passes the native view the URL of its stream', async () => {
  await openSession();
  render(
    <callMedia.VideoView stream={session.getState().localStream} contentFit="cover" isInset />,
  );
  expect(screen.toJSON().props).toMatchObject({ streamURL: 'local-stream', zOrder: 1 });
});
