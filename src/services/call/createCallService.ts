import { Camera } from './camera';
import type { AudioSession, CallService } from './types';
import type { WebRtc } from './webRtc';
import { WebRtcCallSession } from './webRtcCallSession';

export interface CallPlatform {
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
  return {
    VideoView,
    openCamera: (facing, listener) => camera.open(facing, listener),
    requestHeadsetAccess: () => audioSession.requestHeadsetAccess(),
    startCall: options =>
      new WebRtcCallSession({ webRtc, camera, audioSession }, options),
  };
}
