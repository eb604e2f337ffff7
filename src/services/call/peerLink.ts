import { tuneRemoteSdp } from './sdp';
import type {
  IceCandidate,
  MediaStream,
  MediaTrack,
  PeerConnection,
  Sender,
  SessionDescription,
  StatsReport,
} from './webRtc';

interface OutgoingTrack {
  /** Null sends nothing. */
  track: MediaTrack | null;
  /** Bits per second. */
  maxBitrate: number;
}

export interface OutgoingMedia {
  audio: OutgoingTrack;
  video: OutgoingTrack;
}

interface PeerLinkListener {
  /** Called before the description is applied, so that both sides apply it at the same time. */
  onDescription(description: SessionDescription): void;
  onCandidate(candidate: IceCandidate): void;
  onConnectedChange(isConnected: boolean): void;
  onRemoteStream(stream: MediaStream): void;
}

/**
 * One peer connection with an audio and a video transceiver, in that order. Both are negotiated
 * as `sendrecv`, so starting or stopping a track needs no further negotiation.
 */
export class PeerLink {
  private listener: PeerLinkListener | null = null;
  private firstOffer: Promise<SessionDescription> | null = null;
  private isClosed = false;

  constructor(private readonly connection: PeerConnection) {}

  /** Call it once, before the first description is exchanged. */
  subscribe(listener: PeerLinkListener): void {
    this.listener = listener;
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

  /** Creates the offer that `makeOffer` sends first. It causes no network traffic. */
  prepareFirstOffer(): void {
    this.connection.addTransceiver('audio', { direction: 'sendrecv' });
    this.connection.addTransceiver('video', { direction: 'sendrecv' });
    this.firstOffer = this.connection.createOffer({ iceRestart: false });
    // A failure surfaces in `makeOffer`, which is not called if nobody joins.
    this.firstOffer.catch(() => {});
  }

  /** Makes the prepared offer, or an ICE restart on later calls. */
  async makeOffer(): Promise<void> {
    const offer =
      this.firstOffer ?? this.connection.createOffer({ iceRestart: true });
    this.firstOffer = null;
    await this.setLocalDescription(await offer);
  }

  async answerOffer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({
      type: 'offer',
      sdp: tuneRemoteSdp(sdp),
    });
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await this.setLocalDescription(await this.connection.createAnswer());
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

  private async setLocalDescription(
    description: SessionDescription,
  ): Promise<void> {
    if (!this.isClosed) {
      this.listener?.onDescription(description);
      await this.connection.setLocalDescription(description);
    }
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
