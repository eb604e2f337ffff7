import { Camera } from './camera';
import type { AudioSession, CallService } from './types';
import type { WebRtc } from './webRtc';
import { WebRtcCallSession } from './webRtcCallSession';

interface CallPlatform {
  webRtc: WebRtc;
  audioSession: AudioSession;
  VideoView: CallService['VideoView'];
}

export function createCallService({
  webRtc,
  audioSession,
  VideoView,
}: CallPlatform): CallService {
  const camera = new Camera(webRtc);
  let latestSession: WebRtcCallSession | null = null;
  return {
    VideoView,
    openCamera: (facing, listener) => camera.open(facing, listener),
    requestHeadsetAccess: () => audioSession.requestHeadsetAccess(),
    startCall(options) {
      latestSession?.finish('superseded');
      latestSession = new WebRtcCallSession(
        { webRtc, camera, audioSession },
        options,
      );
      return latestSession;
    },
  };
}
