import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
} from 'react-native-webrtc';

import type { WebRtc } from '../../services/call/webRtc';

export const nativeWebRtc: WebRtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),
  releaseStream(stream) {
    // `track.stop()` only disables a track here: `release()` frees the device.
    if (stream instanceof MediaStream) {
      stream.release();
    }
  },
};
