import { tuneRemoteSdp } from './sdp';
import type {
  IceCandidate,
  IceServer,
  MediaStream,
  MediaTrack,
  PeerConnection,
  Sender,
  StatsReport,
  WebRtc,
} from './webRtc';

export interface OutgoingTrack {
  /** Null sends nothing. */
  track: MediaTrack | null;
  /** Bits per second. */
  maxBitrate: number;
}

export interface OutgoingMedia {
  audio: OutgoingTrack;
  video: OutgoingTrack;
}

export interface PeerLinkListener {
  onCandidate(candidate: IceCandidate): void;
  onConnectedChange(isConnected: boolean): void;
  onRemoteStream(stream: MediaStream): void;
}

/**
 * One peer connection with an audio and a video transceiver, in that order. Both are negotiated
 * as `sendrecv`, so starting or stopping a track needs no further negotiation.
 */
export class PeerLink {
  private readonly connection: PeerConnection;
  private isClosed = false;

  constructor(
    webRtc: WebRtc,
    iceServers: IceServer[],
    listener: PeerLinkListener,
  ) {
    this.connection = webRtc.createPeerConnection({
      iceServers,
      bundlePolicy: 'max-bundle',
    });
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!this.isClosed && candidate?.candidate) {
        listener.onCandidate(candidate);
      }
    });
    this.connection.addEventListener('connectionstatechange', () => {
      if (!this.isClosed) {
        listener.onConnectedChange(
          this.connection.connectionState === 'connected',
        );
      }
    });
    this.connection.addEventListener(
      'track',
      ({ track, streams: [stream] }) => {
        if (!this.isClosed && track?.kind === 'video' && stream) {
          listener.onRemoteStream(stream);
        }
      },
    );
  }

  /** Returns the SDP of the first offer, or of an ICE restart on later calls. */
  async createOffer(): Promise<string> {
    const iceRestart = this.connection.getTransceivers().length > 0;
    if (!iceRestart) {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
    }
    const offer = await this.connection.createOffer({ iceRestart });
    await this.connection.setLocalDescription(offer);
    return offer.sdp;
  }

  /** Returns the SDP of the answer. */
  async acceptOffer(sdp: string): Promise<string> {
    await this.connection.setRemoteDescription({
      type: 'offer',
      sdp: tuneRemoteSdp(sdp),
    });
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    const answer = await this.connection.createAnswer();
    await this.connection.setLocalDescription(answer);
    return answer.sdp;
  }

  acceptAnswer(sdp: string): Promise<void> {
    return this.connection.setRemoteDescription({
      type: 'answer',
      sdp: tuneRemoteSdp(sdp),
    });
  }

  addCandidate(candidate: IceCandidate): Promise<void> {
    return this.connection.addIceCandidate(candidate);
  }

  async setOutgoingMedia({ audio, video }: OutgoingMedia): Promise<void> {
    const [audioTransceiver, videoTransceiver] =
      this.connection.getTransceivers();
    if (audioTransceiver && videoTransceiver) {
      await Promise.all([
        configureSender(audioTransceiver.sender, audio),
        configureSender(videoTransceiver.sender, video),
      ]);
    }
  }

  getStats(): Promise<StatsReport> {
    return this.connection.getStats();
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }
}

async function configureSender(
  sender: Sender,
  { track, maxBitrate }: OutgoingTrack,
): Promise<void> {
  if (sender.track !== track) {
    await sender.replaceTrack(track);
  }
  const parameters = sender.getParameters();
  const [encoding] = parameters.encodings;
  // An inactive encoding also stops the retransmissions and padding that a null track does not.
  const active = track !== null;
  if (
    encoding &&
    (encoding.active !== active || encoding.maxBitrate !== maxBitrate)
  ) {
    encoding.active = active;
    encoding.maxBitrate = maxBitrate;
    await sender.setParameters(parameters);
  }
}
