import { createCallService } from '../../services/call/createCallService';
import type { CallService } from '../../services/call/types';
import { createNativeAudioSession } from './nativeAudioSession';
import { NativeVideoView } from './NativeVideoView';
import { nativeWebRtc } from './nativeWebRtc';

export function createNativeCallService(
  reportError: (error: unknown) => void,
): CallService {
  return createCallService({
    webRtc: nativeWebRtc,
    audioSession: createNativeAudioSession(reportError),
    VideoView: NativeVideoView,
  });
}
