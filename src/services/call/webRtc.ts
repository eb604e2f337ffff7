// The subset of the W3C WebRTC API that calls use. Both react-native-webrtc and browsers provide it.

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface MediaStream {
  readonly id: string;
  getTracks(): MediaTrack[];
}

export interface MediaConstraints {
  audio?: boolean;
  video?: {
    facingMode: 'user' | 'environment';
    width: number;
    height: number;
    frameRate: number;
  };
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMLineIndex?: number | null;
}

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

interface Encoding {
  active?: boolean;
  maxBitrate?: number | null;
}

export interface SendParameters {
  encodings: Encoding[];
}

export interface Sender {
  readonly track: MediaTrack | null;
  replaceTrack(track: MediaTrack | null): Promise<void>;
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
}

export interface Transceiver {
  direction: string;
  readonly sender: Sender;
}

/** The fields of a `getStats` entry that are read. Any of them can be missing. */
export interface StatsEntry {
  type: string;
  kind?: string;
  selectedCandidatePairId?: string;
  /** Seconds. */
  currentRoundTripTime?: number;
  /** Seconds. */
  roundTripTime?: number;
  /** Seconds. */
  jitter?: number;
  /** Cumulative. */
  packetsReceived?: number;
  /** Cumulative. It decreases when a late packet arrives. */
  packetsLost?: number;
  fractionLost?: number;
  /** Bits per second. */
  availableOutgoingBitrate?: number;
}

export type StatsReport = ReadonlyMap<string, StatsEntry>;

export interface PeerConnectionEvents {
  connectionstatechange: unknown;
  icecandidate: { candidate: IceCandidate | null };
  track: { track: MediaTrack | null; streams: readonly MediaStream[] };
}

export interface PeerConnection {
  readonly connectionState: string;
  addEventListener<Name extends keyof PeerConnectionEvents>(
    name: Name,
    listener: (event: PeerConnectionEvents[Name]) => void,
  ): void;
  addTransceiver(
    kind: 'audio' | 'video',
    init: { direction: 'sendrecv' },
  ): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<StatsReport>;
  close(): void;
}

export interface PeerConfiguration {
  iceServers: IceServer[];
  bundlePolicy: 'max-bundle';
  /** 1 gathers candidates before a description is set. react-native-webrtc ignores it on iOS. */
  iceCandidatePoolSize: number;
}

export interface WebRtc {
  createPeerConnection(configuration: PeerConfiguration): PeerConnection;
  getUserMedia(constraints: MediaConstraints): Promise<MediaStream>;
  /** Frees the capture devices of a stream from `getUserMedia`. */
  releaseStream(stream: MediaStream): void;
}
