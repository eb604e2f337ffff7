import type { AudioSession } from '../../src/services/call/types';

/** For hosts without audio routing or background modes. */
export const silentAudioSession: AudioSession = {
  async requestHeadsetAccess() {},
  start() {},
  setSpeakerOn() {},
  stop() {},
};
