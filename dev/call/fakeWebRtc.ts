import type { QualityRating } from '../../src/services/call/types';
import type {
  IceCandidate,
  MediaConstraints,
  MediaStream,
  MediaTrack,
  PeerConfiguration,
  PeerConnection,
  PeerConnectionEvents,
  Sender,
  SendParameters,
  SessionDescription,
  StatsEntry,
  StatsReport,
  Transceiver,
  WebRtc,
} from '../../src/services/call/webRtc';

/** `congested` has too little bandwidth for video, and `offline` carries nothing. */
export type NetworkCondition = QualityRating | 'congested' | 'offline';

const PAIR_STATS: Record<NetworkCondition, Omit<StatsEntry, 'type'>> = {
  good: { currentRoundTripTime: 0.06, availableOutgoingBitrate: 1_000_000 },
  fair: { currentRoundTripTime: 0.3, availableOutgoingBitrate: 200_000 },
  poor: { currentRoundTripTime: 0.7, availableOutgoingBitrate: 120_000 },
  congested: { currentRoundTripTime: 1.5, availableOutgoingBitrate: 30_000 },
  offline: {},
};

/** WebRTC without media: a connection is up when it is negotiated and the network is not offline. */
export class FakeWebRtc implements WebRtc {
  readonly connections: FakePeerConnection[] = [];
  readonly openStreams = new Set<MediaStream>();
  network: NetworkCondition = 'good';
  /** The kind of device that fails to open. */
  failingDevice: 'audio' | 'video' | null = null;

  createPeerConnection(configuration: PeerConfiguration): FakePeerConnection {
    const connection = new FakePeerConnection(this, configuration);
    this.connections.push(connection);
    return connection;
  }

  async getUserMedia({ video }: MediaConstraints): Promise<MediaStream> {
    const kind = video ? 'video' : 'audio';
    if (kind === this.failingDevice) {
      throw new Error(`The ${kind} device is in use`);
    }
    const stream = createStream(video?.facingMode ?? 'microphone', kind);
    this.openStreams.add(stream);
    return stream;
  }

  releaseStream(stream: MediaStream): void {
    this.openStreams.delete(stream);
  }

  /** After `offline`, the network is a different one, so a connection needs a new negotiation. */
  setNetwork(network: NetworkCondition): void {
    this.network = network;
    if (network === 'offline') {
      this.connections.forEach(connection => connection.disconnect());
    }
  }

  /** The kinds of media that the newest connection sends. */
  getSentKinds(): string[] {
    const connection = this.connections.at(-1);
    if (connection?.connectionState !== 'connected') {
      return [];
    }
    return connection
      .getTransceivers()
      .flatMap(({ sender: { track } }) => (track?.enabled ? [track.kind] : []));
  }
}

function createStream(id: string, kind: string): MediaStream {
  const track = { kind, enabled: true };
  return { id, getTracks: () => [track] };
}

class FakeSender implements Sender {
  track: MediaTrack | null = null;
  private parameters: SendParameters = { encodings: [{ active: true }] };

  async replaceTrack(track: MediaTrack | null): Promise<void> {
    this.track = track;
  }

  getParameters(): SendParameters {
    return {
      encodings: this.parameters.encodings.map(encoding => ({ ...encoding })),
    };
  }

  async setParameters(parameters: SendParameters): Promise<void> {
    this.parameters = parameters;
  }
}

type Listeners = {
  [Name in keyof PeerConnectionEvents]: ((
    event: PeerConnectionEvents[Name],
  ) => void)[];
};

/** Rejects the out-of-order calls that a real peer connection rejects. */
export class FakePeerConnection implements PeerConnection {
  connectionState = 'new';
  completedNegotiationCount = 0;
  readonly remoteCandidates: IceCandidate[] = [];

  private readonly transceivers: Transceiver[] = [];
  private readonly listeners: Listeners = {
    connectionstatechange: [],
    icecandidate: [],
    track: [],
  };
  private hasLocalOffer = false;
  private hasRemoteDescription = false;
  private packetCount = 0;

  constructor(
    private readonly webRtc: FakeWebRtc,
    readonly configuration: PeerConfiguration,
  ) {}

  addEventListener<Name extends keyof PeerConnectionEvents>(
    name: Name,
    listener: (event: PeerConnectionEvents[Name]) => void,
  ): void {
    this.listeners[name].push(listener);
  }

  addTransceiver(): Transceiver {
    const transceiver = { direction: 'sendrecv', sender: new FakeSender() };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers(): Transceiver[] {
    return this.transceivers;
  }

  async createOffer(): Promise<SessionDescription> {
    return { type: 'offer', sdp: 'v=0' };
  }

  async createAnswer(): Promise<SessionDescription> {
    return { type: 'answer', sdp: 'v=0' };
  }

  async setLocalDescription({ type }: SessionDescription): Promise<void> {
    this.hasLocalOffer = type === 'offer';
    this.dispatch('icecandidate', {
      candidate: { candidate: `candidate:${type}`, sdpMLineIndex: 0 },
    });
    if (type === 'answer') {
      this.completeNegotiation();
    }
  }

  async setRemoteDescription({ type, sdp }: SessionDescription): Promise<void> {
    if (!sdp.startsWith('v=0') || (type === 'answer' && !this.hasLocalOffer)) {
      throw new Error(`Cannot apply the remote ${type}`);
    }
    if (!this.hasRemoteDescription) {
      this.hasRemoteDescription = true;
      while (this.transceivers.length < 2) {
        this.addTransceiver();
      }
      const stream = createStream('remote', 'video');
      this.dispatch('track', {
        track: { kind: 'video', enabled: true },
        streams: [stream],
      });
    }
    if (type === 'answer') {
      this.hasLocalOffer = false;
      this.completeNegotiation();
    }
  }

  async addIceCandidate(candidate: IceCandidate): Promise<void> {
    if (!this.hasRemoteDescription) {
      throw new Error('The remote description is not set');
    }
    this.remoteCandidates.push(candidate);
  }

  async getStats(): Promise<StatsReport> {
    this.packetCount += this.webRtc.network === 'offline' ? 0 : 25;
    return new Map<string, StatsEntry>([
      ['transport', { type: 'transport', selectedCandidatePairId: 'pair' }],
      ['pair', { type: 'candidate-pair', ...PAIR_STATS[this.webRtc.network] }],
      [
        'audio',
        {
          type: 'inbound-rtp',
          kind: 'audio',
          packetsReceived: this.packetCount,
        },
      ],
    ]);
  }

  close(): void {
    this.connectionState = 'closed';
  }

  disconnect(): void {
    if (this.connectionState === 'connected') {
      this.setConnectionState('disconnected');
    }
  }

  private completeNegotiation(): void {
    this.completedNegotiationCount += 1;
    if (
      this.webRtc.network !== 'offline' &&
      this.connectionState !== 'closed'
    ) {
      this.setConnectionState('connected');
    }
  }

  private setConnectionState(connectionState: string): void {
    this.connectionState = connectionState;
    this.dispatch('connectionstatechange', {});
  }

  private dispatch<Name extends keyof PeerConnectionEvents>(
    name: Name,
    event: PeerConnectionEvents[Name],
  ): void {
    this.listeners[name].forEach(listener => listener(event));
  }
}
