import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { continueInBackground } from './backgroundCall';
import { callAudio } from './callAudio';
import { createCallMedia } from './callMedia';
import { openWithSplitViewCamera } from './splitViewCamera';
import VideoView from './VideoView';

const foregroundCallMedia = createCallMedia({
  RTCPeerConnection,
  mediaDevices,
  // track.stop() only disables a native track; release() frees the camera and the microphone.
  releaseStream: (stream) => stream.release(),
  callAudio,
  VideoView,
});

export const callMedia = {
  ...foregroundCallMedia,
  openSession: (options) =>
    openWithSplitViewCamera(() => foregroundCallMedia.openSession(options)).then(
      continueInBackground,
    ),
};
