import { createCallService } from '../../src/services/call/createCallService';
import type {
  CallOptions,
  CallService,
  CallSession,
  CallSettings,
} from '../../src/services/call/types';
import type { FakeCallSocket } from './fakeSignaling';
import { FakeWebRtc, type NetworkCondition } from './fakeWebRtc';
import { SampleVideoView } from './SampleVideoView';
import { silentAudioSession } from './silentAudioSession';

const DEFAULT_SETTINGS: CallSettings = {
  isMuted: false,
  isCameraOff: false,
  isAudioOnly: false,
  isSpeakerOn: true,
  cameraFacing: 'front',
};

/** A phone that runs the production call logic on fake WebRTC and a fake socket. */
export class SimulatedDevice {
  readonly webRtc = new FakeWebRtc();
  readonly audioSession = { ...silentAudioSession };
  readonly service: CallService = createCallService({
    webRtc: this.webRtc,
    audioSession: this.audioSession,
    VideoView: SampleVideoView,
  });

  constructor(readonly socket: FakeCallSocket) {}

  startCall(
    role: CallOptions['role'],
    overrides: Partial<CallOptions> = {},
  ): CallSession {
    return this.service.startCall({
      role,
      settings: DEFAULT_SETTINGS,
      socket: this.socket,
      notice: { channelName: 'Calls', title: 'Call', body: 'In progress' },
      requestAccess: async () => this.socket.join(),
      ...overrides,
    });
  }
}

/** Sets the condition of the path between two devices. `offline` also cuts the socket of `local`. */
export function setNetworkBetween(
  local: SimulatedDevice,
  remote: SimulatedDevice,
  network: NetworkCondition,
): void {
  local.webRtc.setNetwork(network);
  remote.webRtc.setNetwork(network);
  local.socket.isOnline.setValue(network !== 'offline');
}
