import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { callAudio } from './callAudio';
import { createCallMedia } from './callMedia';
import VideoView from './VideoView';

export const callMedia = createCallMedia({
  RTCPeerConnection,
  mediaDevices,
  // track.stop() only disables a native track; release() frees the camera and the microphone.
  releaseStream: (stream) => stream.release(),
  callAudio,
  VideoView,
});
