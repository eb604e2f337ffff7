import type { IceServer, PeerConnection, WebRtc } from './webRtc';

/**
 * Creates the peer connections of one call. The first is created in advance, so that its DTLS key
 * is ready when negotiation starts. It gathers no candidates until then, so none goes stale.
 */
export class PeerConnectionFactory {
  private unusedConnection: PeerConnection | null = null;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly iceServers: IceServer[],
  ) {
    this.unusedConnection = this.createConnection();
  }

  /** The caller closes the returned connection. */
  createConnection(): PeerConnection {
    const connection =
      this.unusedConnection ??
      this.webRtc.createPeerConnection({
        iceServers: this.iceServers,
        bundlePolicy: 'max-bundle',
      });
    this.unusedConnection = null;
    return connection;
  }

  close(): void {
    this.unusedConnection?.close();
  }
}
