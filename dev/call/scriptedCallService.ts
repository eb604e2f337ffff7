import type {
  CallOptions,
  CallService,
  CallSession,
} from '../../src/services/call/types';
import { FakeCallSocket } from './fakeSignaling';
import type { NetworkCondition } from './fakeWebRtc';
import { setNetworkBetween, SimulatedDevice } from './simulatedDevice';

interface ScriptStep {
  /** Measured from the start of the call. */
  atMs: number;
  network: NetworkCondition;
}

/** Sample script: a call that weakens, recovers from one drop, and is then lost for good. */
export const SAMPLE_SCRIPT: ScriptStep[] = [
  { atMs: 0, network: 'good' },
  { atMs: 15_000, network: 'fair' },
  { atMs: 25_000, network: 'poor' },
  { atMs: 45_000, network: 'offline' },
  { atMs: 53_000, network: 'good' },
  { atMs: 75_000, network: 'offline' },
];

/**
 * A call with a simulated other side and no media. The join request goes to the server, and the
 * network follows `script` or `setNetwork`.
 */
export class ScriptedCallService implements CallService {
  readonly local: SimulatedDevice;
  readonly remote: SimulatedDevice;
  readonly VideoView: CallService['VideoView'];
  readonly openCamera: CallService['openCamera'];
  /** The other side's session, through which it mutes, pauses or hangs up. */
  remoteSession: CallSession | null = null;
  /** False leaves the user in the waiting room until `joinOtherSide`. */
  isOtherSideWaiting = true;

  private remoteRole: CallOptions['role'] = 'doctor';

  constructor(public script: ScriptStep[] = []) {
    const [localSocket, remoteSocket] = FakeCallSocket.createPair();
    this.local = new SimulatedDevice(localSocket);
    this.remote = new SimulatedDevice(remoteSocket);
    this.VideoView = this.local.service.VideoView;
    this.openCamera = this.local.service.openCamera;
  }

  async requestHeadsetAccess(): Promise<void> {}

  startCall(options: CallOptions): CallSession {
    const { socket } = this.local;
    const session = this.local.service.startCall({
      ...options,
      socket,
      requestAccess: () => options.requestAccess().then(() => socket.join()),
    });
    this.remoteRole = options.role === 'doctor' ? 'patient' : 'doctor';
    if (this.isOtherSideWaiting) {
      this.joinOtherSide();
    }
    const timers = this.script.map(step =>
      setTimeout(() => this.setNetwork(step.network), step.atMs),
    );

    return {
      state: session.state,
      updateSettings: changes => session.updateSettings(changes),
      setInBackground: isInBackground =>
        session.setInBackground(isInBackground),
      dismissAudioOnlySuggestion: () => session.dismissAudioOnlySuggestion(),
      hangUp: () => {
        timers.forEach(clearTimeout);
        session.hangUp();
        this.remoteSession?.hangUp();
      },
    };
  }

  setNetwork(network: NetworkCondition): void {
    setNetworkBetween(this.local, this.remote, network);
  }

  joinOtherSide(): void {
    this.remoteSession = this.remote.startCall(this.remoteRole);
  }

  joinFromSecondDevice(): void {
    this.local.socket.join();
  }
}
